import { newAddress } from '@cuepin/server/test/signInVisit'
import { serverForFile } from '@cuepin/server/test/serverFixtures'
import { expect, test } from 'vitest'
import { installApp } from './support/app.ts'

const PATIENTLY = { timeout: 30_000 }
const server = await serverForFile()

/** Both are signed in to one account. The phone is offline, with a clip that it has not pushed. */
async function twoApps() {
  const email = newAddress()
  const [phone, desktop] = [await installApp(server), await installApp(server)]
  await phone.signIn(email)
  await desktop.signIn(email)
  phone.network.setOnline(false)
  await phone.addClip('From the phone')
  return { phone, desktop, email }
}

/** Brings the phone online with a token that the server no longer knows, as after a restore. */
async function loseToken(phone) {
  await server.db
    .deleteFrom('sessions')
    .where('user_id', '=', phone.state().account.user.id)
    .execute()
  phone.network.setOnline(true)
  await expect.poll(() => phone.state().phase, PATIENTLY).toBe('signedOut')
}

async function notesOnNewDevice(email) {
  const laptop = await installApp(server)
  await laptop.signIn(email)
  return laptop.notes()
}

test('deleting the account on the desktop wipes the phone when it next syncs', async () => {
  const { phone, desktop } = await twoApps()
  await desktop.session.deleteAccount()
  phone.network.setOnline(true)
  await expect.poll(phone.files, PATIENTLY).toEqual([])
  expect(phone.state()).toMatchObject({
    phase: 'signedOut',
    notice: 'This account has been deleted.'
  })
})

test('an unknown token wipes nothing, and the next sign-in sends what was waiting', async () => {
  const { phone, email } = await twoApps()
  await loseToken(phone)
  await phone.signIn(email)
  expect(await notesOnNewDevice(email)).toEqual(['From the phone'])
})

test("an account that a restore has lost is filled again from its phone's library, on request", async () => {
  const { phone, email } = await twoApps()
  const { id } = phone.state().account.user
  phone.network.setOnline(true)
  await phone.session.resume()
  phone.network.setOnline(false)
  await loseToken(phone)
  await server.db.deleteFrom('users').where('id', '=', id).execute()

  await phone.signIn(email)
  await phone.session.settleEarlierLibrary('add')
  await phone.session.resume()
  expect(await notesOnNewDevice(email)).toEqual(['From the phone'])
})

test("the next person to sign in on a phone gets none of the last one's unsynced clips", async () => {
  const { phone } = await twoApps()
  await loseToken(phone)
  await phone.signIn(newAddress())
  expect(await phone.notes()).toEqual([])
})

test("signing out removes the desktop's library, and the phone syncs on", async () => {
  const { phone, desktop } = await twoApps()
  await desktop.session.signOut()
  expect(await desktop.files()).toEqual([])
  phone.network.setOnline(true)
  await phone.session.resume()
  expect(await phone.state().account.library.sync.unsynced()).toEqual({ pending: 0, failed: 0 })
})
