import { randomBytes } from 'node:crypto'
import {
  createDatabaseIfMissing,
  dropDatabase,
  localDatabaseUrl,
  withDatabaseName
} from '@cuepin/dev/server/localDatabase'

export interface TestDatabase {
  url: string
  drop: () => Promise<void>
}

/** An empty database of its own, beside the development one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = withDatabaseName(localDatabaseUrl(), `cuepin_test_${randomBytes(8).toString('hex')}`)
  await createDatabaseIfMissing(url)
  return { url, drop: () => dropDatabase(url) }
}
