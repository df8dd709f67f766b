import { randomUUID } from 'node:crypto'
import { connectBackend } from '@cuepin/backend-client'
import { openLibrary } from '@cuepin/library'
import { openSession } from '@cuepin/server/auth/sessions'
import { listen } from '@cuepin/server/http/listen'
import type { Server } from '@cuepin/server/server'
import { openNodeSqlite } from '../nodeSqlite.ts'
import { addSampleClips } from '../sample/library.ts'
import { createSwitchableNetwork } from '../switchableNetwork.ts'

export const TEST_LOGIN = 'demo@cuepin.test'

/** Pushes the sample library as a device would, unless the test login has synced before. */
export async function seedTestLogin({ app, db }: Server): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('last_stamp')
    .where('email', '=', TEST_LOGIN)
    .executeTakeFirst()
  if (user?.last_stamp) return

  // On a port of its own, so that nobody finds the server up before the library is there.
  const listener = await listen(app, { HOST: '127.0.0.1', PORT: 0 })
  const { token } = await openSession(db, TEST_LOGIN)
  const backend = connectBackend({ serverUrl: `http://127.0.0.1:${listener.port}`, token })
  const library = await openLibrary({
    sqlite: openNodeSqlite(),
    api: backend.sync,
    network: createSwitchableNetwork(),
    newId: randomUUID
  })
  await addSampleClips(library)
  await library.sync.run()
  const { problem } = library.sync.status.getState()
  if (problem) throw new Error(`The sample library was not stored. ${problem}`)

  await library.close()
  await backend.auth.signOut()
  await listener.close()
}
