import { askForCode, EXTENSION, openPanel, stopServiceWorker } from './support/desktop.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch } from './support/youtube.ts'

const librariesIn = (page) => async () => {
  const databases = await page.evaluate(() => indexedDB.databases())
  return databases.filter(({ name }) => name.startsWith('cuepin-'))
}

test('an account deleted elsewhere signs this browser out and erases its library', async ({
  panel,
  phone
}) => {
  await expect.poll(librariesIn(panel)).toHaveLength(1)

  await phone.backend.account.remove()

  await expect(panel.getByRole('alert')).toContainText('deleted')
  await expect(button(panel, 'Sign in / Create account')).toBeVisible()
  await expect.poll(librariesIn(panel)).toEqual([])
})

test('deleting the account here ends it for the phone too', async ({ panel, phone }) => {
  await panel.getByRole('link', { name: 'Settings' }).click()
  await button(panel, 'Delete account and data').click()
  await button(panel, 'Delete everything').click()

  await expect(button(panel, 'Sign in / Create account')).toBeVisible()
  await expect(phone.backend.sync.pull({ since: 0 })).rejects.toMatchObject({ status: 401 })
})

test('signing out asks first when a change has not synced', async ({ context, panel }) => {
  await panel.getByRole('link', { name: 'Settings' }).click()
  await context.setOffline(true)
  await panel.getByLabel('Pre-roll').fill('8')
  await button(panel, 'Sign out').click()

  await button(
    panel.getByRole('dialog', { name: 'Sign out before syncing?' }),
    'Sign out anyway'
  ).click()

  await button(panel, 'Sign in / Create account').waitFor()
  await expect.poll(librariesIn(panel)).toEqual([])
})

test('signing out first sends a deletion that could still be undone', async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await button(panel, 'Delete clip').click()
  await panel.getByRole('link', { name: 'Settings' }).click()

  await button(panel, 'Sign out').press('Enter')

  await button(panel, 'Sign in / Create account').waitFor()
  expect(await phone.clips()).toEqual([])
})

test('a sign-in finishes though the panel was closed while the code was fetched', async ({
  context,
  server
}) => {
  const panel = await openPanel(context)
  await panel.getByLabel('Server address').fill(server.url)
  const enterCode = await askForCode(panel, server, 'patient@example.org')
  await panel.close()

  await enterCode()

  await expect((await openPanel(context)).getByRole('navigation')).toBeVisible()
})

test('the next person to sign in starts in the library', async ({ panel, server }) => {
  await panel.getByRole('link', { name: 'Settings' }).click()
  await button(panel, 'Sign out').click()

  const enterCode = await askForCode(panel, server, 'next@example.org')
  await enterCode()

  await expect(panel.getByText('No clips yet')).toBeVisible()
})

test('Welcome erases the library of a sign-in that has ended', async ({ panel, server }) => {
  await server.db.deleteFrom('sessions').execute()
  await panel.reload({ waitUntil: 'commit' })

  await button(panel, 'Erase it').click()
  await button(panel, 'Erase from this device').click()

  await expect.poll(librariesIn(panel)).toEqual([])
})

/** Runs in a page. wa-sqlite keeps each page of a file as a record in IndexedDB. */
async function overwriteEveryPage(name) {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
  const database = await done(indexedDB.open(name))
  const pages = database.transaction('blocks', 'readwrite').objectStore('blocks')
  for (const page of await done(pages.getAll())) {
    await done(pages.put({ ...page, data: page.data.fill(0xff) }))
  }
  database.close()
}

test.describe('a damaged library', () => {
  test.beforeEach(async ({ panel, phone }) => {
    await phone.clip({ text: 'Safe on the server' })
    await expect(rowsOf(panel)).toHaveCount(1)
    const [{ name }] = await librariesIn(panel)()
    await panel.evaluate(overwriteEveryPage, name)
    await stopServiceWorker(panel)
  })

  test('can be downloaded again', async ({ panel }) => {
    await button(panel, 'Download it again').click()

    await expect(rowsOf(panel)).toContainText('Safe on the server')
  })

  test('can be signed out of', async ({ panel }) => {
    await button(panel, 'Sign out').click()
    await button(panel, 'Sign out anyway').click()

    await button(panel, 'Sign in / Create account').waitFor()
    await expect.poll(librariesIn(panel)).toEqual([])
  })
})

test('a server address without encryption is refused, with the reason', async ({ context }) => {
  const panel = await openPanel(context)
  await panel.getByLabel('Server address').fill('http://cuepin.example.org')
  await button(panel, 'Sign in / Create account').click()

  await expect(panel.getByRole('alert')).toContainText('must start with https://')
})

test('the content script may not call the library', async ({ context, panel, phone }) => {
  await phone.clip({ text: 'Private' })
  await expect(rowsOf(panel)).toHaveCount(1)
  const { page } = await watch(context, lecture)
  const call = { path: ['library', 'clips', 'list'], args: [{}] }
  const listClips = `chrome.runtime.sendMessage(${JSON.stringify({ type: 'call', timestamp: 0, data: call })})`

  expect(await panel.evaluate(listClips)).toMatchObject({ res: [{ startMs: 60_000 }] })
  expect(await runInContentScript(page, listClips)).toEqual({
    err: expect.objectContaining({ message: expect.stringContaining('own pages') })
  })
})

async function runInContentScript(page, expression) {
  const devTools = await page.context().newCDPSession(page)
  const worlds = []
  devTools.on('Runtime.executionContextCreated', ({ context }) => worlds.push(context))
  await devTools.send('Runtime.enable')
  const { result } = await devTools.send('Runtime.evaluate', {
    expression,
    contextId: worlds.find(({ origin }) => origin === EXTENSION).id,
    awaitPromise: true,
    returnByValue: true
  })
  return result.value
}
