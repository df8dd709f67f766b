import { noteFromText } from '@cuepin/core'
import { button, expect, rowsOf, test } from './support/fixtures.ts'

async function openRecentlyDeleted({ panel, phone }) {
  await phone.clip({ text: 'Deleted on the phone' })
  const [clip] = await phone.clips()
  await phone.library.clips.remove([clip.id])
  await phone.library.sync.flush()
  await panel.getByRole('link', { name: 'Settings' }).click()
  await panel.getByRole('button', { name: 'Recently deleted' }).click()
}

test('Restore brings back a clip that the phone deleted, there too', async ({ panel, phone }) => {
  await openRecentlyDeleted({ panel, phone })
  await panel.getByRole('button', { name: 'Restore 1:00' }).click()

  await expect(panel.getByText('Nothing deleted')).toBeVisible()
  await expect.poll(phone.clips).toHaveLength(1)
})

test('Delete for good erases a clip, after asking', async ({ panel, phone }) => {
  await openRecentlyDeleted({ panel, phone })
  await panel.getByRole('button', { name: 'Delete 1:00' }).click()
  await button(panel, 'Delete for good').click()

  await expect(panel.getByText('Nothing deleted')).toBeVisible()
  expect((await phone.library.deletedClips.page(0)).clips).toEqual([])
})

test('the panel says so when a note that it had not seen overrules its deletion', async ({
  panel,
  phone
}) => {
  await phone.clip()
  const [clip] = await phone.clips()
  await phone.library.clips.edit(clip, { note: noteFromText('Still wanted') })
  await button(panel, 'Select clips').click()
  await rowsOf(panel).click()
  await button(panel, 'Delete').click()
  await expect(rowsOf(panel)).toHaveCount(0)
  await phone.library.sync.run()

  await expect(panel.getByText(/another device changed or restored it/)).toBeVisible()
  await expect(rowsOf(panel)).toContainText('Still wanted')
})
