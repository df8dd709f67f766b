import { ACCOUNT_DELETED } from '@cuepin/core'
import { expect, test } from 'vitest'
import { allRows, passTime } from '../test/databaseState.ts'
import { awaitingCode } from '../test/signInVisit.ts'
import { serverForTest } from '../test/serverFixtures.ts'
import { clearExpired } from './cleanUp.ts'

async function tablesWithRowsAfter(interval) {
  const server = await serverForTest()
  await server.signIn()
  await awaitingCode(server)

  await passTime(server.db, interval)
  await clearExpired(server.db)

  const rows = await allRows(server.db)
  return ['sign_in_attempts', 'sessions', 'rate_limits'].filter((table) =>
    rows.some((row) => row.startsWith(table))
  )
}

test('clears expired codes, sessions and counts', async () => {
  expect(await tablesWithRowsAfter('90 days')).toEqual([])
})

test('leaves what has not expired', async () => {
  expect(await tablesWithRowsAfter('5 minutes')).toEqual([
    'sign_in_attempts',
    'sessions',
    'rate_limits'
  ])
})

test('still tells a device of its account’s deletion after years', async () => {
  const server = await serverForTest()
  const { backend } = await server.signIn()
  await backend.account.remove()

  await passTime(server.db, '5 years')
  await clearExpired(server.db)

  await expect(backend.sync.pull({ since: 0 })).rejects.toMatchObject({ code: ACCOUNT_DELETED })
})
