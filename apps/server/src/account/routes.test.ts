import { ACCOUNT_DELETED, upsertOf } from '@cuepin/core'
import { standInSummarizer } from '@cuepin/dev/server/standInSummarizer'
import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { createYouTube } from '@cuepin/youtube'
import { expect, test } from 'vitest'
import { allRows, stallWrites, untilStalled } from '../../test/databaseState.ts'
import { filledAccount } from '../../test/filledAccount.ts'
import { awaitingCode } from '../../test/signInVisit.ts'
import { serverForFile, serverForTest } from '../../test/serverFixtures.ts'
import { hashOf } from '../secrets.ts'

const server = await serverForFile({
  summarizer: standInSummarizer,
  youtube: createYouTube(createStandInYouTube().send)
})
const DELETED = { status: 401, code: ACCOUNT_DELETED }

async function tablesThatKnow({ db }, { id, email }) {
  const traces = [id, hashOf(id), email, hashOf(email)]
  const rows = (await allRows(db)).filter((row) => traces.some((trace) => row.includes(trace)))
  return [...new Set(rows.map((row) => row.split(' ')[0]))]
}

test('leaves nothing of the account in any table', async () => {
  const { backend, user } = await filledAccount(server)
  await backend.youtube.search({ title: 'Entropy', channel: 'Physics', durationMs: null }, 'en')
  await awaitingCode(server, user.email)
  expect(await tablesThatKnow(server, user)).toEqual(
    expect.arrayContaining([
      'library_rows',
      'earlier_notes',
      'job',
      'rate_limits',
      'sign_in_attempts'
    ])
  )

  await backend.account.remove()

  expect(await tablesThatKnow(server, user)).toEqual([])
})

test('leaves another account’s rows, even those with the same ids', async () => {
  const leaving = await filledAccount(server)
  const staying = await server.signIn()
  const change = upsertOf('clips', leaving.clip)
  await staying.backend.sync.push({ changes: [change] })

  await leaving.backend.account.remove()

  expect(await staying.backend.sync.fetchRow(change)).toEqual(change)
})

test('tells the account’s other devices', async () => {
  const phone = await server.signIn()
  const desktop = await server.signIn(phone.user.email)

  await phone.backend.account.remove()

  await expect(desktop.backend.sync.pull({ since: 0 })).rejects.toMatchObject(DELETED)
})

test('refuses a push that was under way while the account was deleted', async () => {
  const { clip } = await filledAccount(server)
  const quiet = await serverForTest()
  const { backend, user } = await quiet.signIn()
  const release = await stallWrites(quiet.db, user.id)
  const deletion = backend.account.remove()
  await untilStalled(quiet.db, 1)
  const push = backend.sync.push({ changes: [upsertOf('clips', clip)] }).catch((error) => error)
  await untilStalled(quiet.db, 2)

  await release()
  await deletion

  expect(await push).toMatchObject(DELETED)
  expect(await tablesThatKnow(quiet, user)).toEqual([])
})

test('gives the same address a new account, which the old tokens do not open', async () => {
  const before = await filledAccount(server)
  await before.backend.account.remove()

  const after = await server.signIn(before.user.email)

  expect((await after.backend.sync.pull({ since: 0 })).changes).toEqual([])
  await expect(before.backend.sync.pull({ since: 0 })).rejects.toMatchObject(DELETED)
})
