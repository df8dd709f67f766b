import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { expect, test } from 'vitest'
import { testLibrary } from '../../../test/testLibrary.ts'
import { addSyncedColumns } from './addSyncedColumns.ts'

test('an edit that waited while its table got a boolean column still syncs', async () => {
  const sqlite = openNodeSqlite()
  const library = await testLibrary({ sqlite })
  await library.settings.edit({ preRollSec: 10 })

  await sqlite.exec('ALTER TABLE settings DROP bubbleEnabled')
  await sqlite.exec(addSyncedColumns('settings', [['bubbleEnabled', 'INTEGER', 'true']]))

  await library.sync.run()
  expect(await library.sync.unsynced()).toEqual({ pending: 0, failed: 0 })
})
