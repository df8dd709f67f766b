import { listen } from '@cuepin/server/http/listen'
import { expect, test } from 'vitest'
import { createDatabaseIfMissing, localDatabaseUrl } from './localDatabase.ts'

test('says what to do when PostgreSQL is not running', async () => {
  const { port, close } = await listen(() => {}, { HOST: '127.0.0.1', PORT: 0 })
  await close()

  await expect(createDatabaseIfMissing(`postgres://127.0.0.1:${port}/cuepin_dev`)).rejects.toThrow(
    `PostgreSQL is not running at 127.0.0.1:${port}. Start it, or set DATABASE_URL to where it runs.`
  )
})

test('says what to do when PostgreSQL does not know the user', async () => {
  const url = new URL(localDatabaseUrl())
  url.username = 'no_such_role'

  await expect(createDatabaseIfMissing(url.href)).rejects.toThrow(
    /no_such_role.* Set DATABASE_URL to postgres:\/\/USER:PASSWORD@/
  )
})
