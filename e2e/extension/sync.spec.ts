import { noteFromText } from '@cuepin/core'
import { stopServiceWorker } from './support/desktop.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch } from './support/youtube.ts'

test("a phone's clip arrives in an open panel", async ({ panel, phone }) => {
  await expect(panel.getByText('No clips yet')).toBeVisible()

  await phone.clip({ text: 'From the phone' })

  await expect(rowsOf(panel)).toContainText('From the phone')
})

test('an edit in the panel reaches the phone', async ({ panel, phone }) => {
  await phone.clip({ text: 'From the phone' })
  await rowsOf(panel).click()
  await panel.getByRole('textbox', { name: 'Note' }).fill('From the desk')
  await panel.getByRole('textbox', { name: 'End' }).fill('1:45')
  await button(panel, 'Save').click()

  await expect
    .poll(phone.clips)
    .toMatchObject([{ endMs: 105_000, note: noteFromText('From the desk') }])
})

test('a capture works offline', async ({ youtube, context, panel }) => {
  await context.setOffline(true)
  await youtube.pressPin()
  await youtube.note.press('Enter')

  await expect(rowsOf(panel)).toContainText('Pending')
})

// It uses the editor, because Playwright's offline mode can end when the card's frame is removed.
async function editOffline({ context, panel, phone }) {
  await phone.clip()
  await rowsOf(panel).click()
  await panel.getByRole('textbox', { name: 'Note' }).fill('On the train')
  await context.setOffline(true)
  await button(panel, 'Save').click()
  await expect(panel.getByRole('link', { name: 'Offline, 1 change waiting' })).toBeVisible()
}

test('an edit made offline syncs when the network returns', async ({ context, panel, phone }) => {
  await editOffline({ context, panel, phone })
  expect(await phone.clips()).toMatchObject([{ note: '' }])

  await context.setOffline(false)

  await expect(panel.getByRole('link', { name: 'Up to date' })).toBeVisible()
  expect(await phone.clips()).toMatchObject([{ note: noteFromText('On the train') }])
})

test('with only YouTube open, an edit made offline syncs when the network returns', async ({
  context,
  panel,
  phone
}) => {
  await watch(context, lecture)
  await editOffline({ context, panel, phone })
  await panel.close()

  await context.setOffline(false)

  await expect.poll(phone.clips).toMatchObject([{ note: noteFromText('On the train') }])
})

test("a refused change shows the server's reason, and Retry sends it again", async ({
  context,
  panel,
  phone
}) => {
  await editOffline({ context, panel, phone })
  await context.route('**/sync/push?*', (route) =>
    route.fulfill({ status: 400, json: { error: { code: 'refused', message: 'Not today' } } })
  )
  await context.setOffline(false)
  await panel.getByRole('link', { name: '1 change could not sync' }).click()
  await expect(panel.getByRole('alert')).toHaveText('Not today')

  await context.unroute('**/sync/push?*')
  await button(panel, 'Retry').last().click()

  await expect.poll(phone.clips).toMatchObject([{ note: noteFromText('On the train') }])
})

test('a moment is saved although the service worker stopped while it was open', async ({
  youtube,
  panel,
  phone
}) => {
  await youtube.pressPin()
  await youtube.note.fill('Half a')
  await stopServiceWorker(panel)
  await youtube.note.pressSequentially(' thought')
  await youtube.note.press('Enter')

  await expect(rowsOf(panel)).toContainText('Half a thought')
  await expect.poll(phone.clips).toHaveLength(1)
})

test('an open panel goes on receiving clips after the service worker stopped', async ({
  panel,
  phone
}) => {
  await expect(panel.getByText('No clips yet')).toBeVisible()
  await stopServiceWorker(panel)
  await phone.clip({ text: 'Sent afterwards' })

  await expect(rowsOf(panel)).toContainText('Sent afterwards')
})
