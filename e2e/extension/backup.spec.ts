import { randomUUID } from 'node:crypto'
import { statSync, writeFileSync } from 'node:fs'
import { MAX_SPOKEN_WORDS_LENGTH, textOfFile } from '@cuepin/core'
import { backUp } from '@cuepin/library'
import { keyBy, range } from 'es-toolkit'
import { signIn } from './support/desktop.ts'
import { chooseFileWith, downloadWith } from './support/files.ts'
import { button, expect, test } from './support/fixtures.ts'
import { lecture } from './support/youtube.ts'

const row = (panel, name) =>
  panel.getByRole('region', { name: 'Your data' }).getByRole('button', { name })

async function rowsOnServer({ backend }) {
  const { changes } = await backend.sync.pull({ since: 0 })
  return keyBy(changes, ({ table, rowId }) => `${table} ${rowId}`)
}

/** Backs up a clip with a board, a note and a summary, and restores it into a new account. */
async function moveToAnotherAccount({ panel, phone, server }) {
  const boardId = await phone.library.boards.add({ name: 'Thesis', color: '#38bdf8' })
  await phone.library.transcripts.paste(lecture.youtubeVideoId, '1:00 Heat flows.')
  await phone.clip({ text: 'المد 🌊', boardId })
  const [clip] = await phone.clips()
  await phone.backend.summaries.request(clip.id)
  await expect.poll(phone.clips).toMatchObject([{ summary: { status: 'ready' } }])

  await panel.getByRole('link', { name: 'Settings' }).click()
  const { path } = await downloadWith(row(panel, 'Back up'))
  await button(panel, 'Sign out').click()
  await button(panel, 'Change server').click()

  const other = await server.signIn()
  await signIn(panel, server, other.user.email)
  await panel.getByRole('link', { name: 'Settings' }).click()
  await chooseFileWith(row(panel, /^Restore/), path)
  await button(panel, 'Restore backup').press('Enter')
  await expect(row(panel, 'Restored 1 clip and 1 board')).toBeVisible()
  await expect.poll(() => rowsOnServer(other)).toHaveProperty([`summaries ${clip.id}`])
  return other
}

test('a backup restored into another account gives it the same library', async ({
  panel,
  phone,
  server
}) => {
  const other = await moveToAnotherAccount({ panel, phone, server })
  expect(await rowsOnServer(other)).toEqual(await rowsOnServer(phone))
})

test("a restored summary uses up none of the day's 20", async ({ panel, phone, server }) => {
  const other = await moveToAnotherAccount({ panel, phone, server })
  expect(await other.backend.summaries.allowance()).toEqual({ remainingToday: 20 })
})

test.describe('in a browser whose first sync failed', () => {
  test.beforeEach(({ context }) => context.route('**/sync/pull*', (route) => route.abort()))

  test('the library says that it could not load', async ({ panel }) => {
    await expect(panel.getByText('Your clips could not load')).toBeVisible()
  })

  test('Back up warns before it writes a file', async ({ panel }) => {
    await panel.getByRole('link', { name: 'Settings' }).click()
    await row(panel, 'Back up').click()

    await expect(panel.getByRole('dialog', { name: 'Your library has not loaded' })).toBeVisible()
  })
})

test('a backup can skip a sync that hangs', async ({ context, panel }) => {
  await panel.getByText('No clips yet').waitFor()
  await context.route('**/sync/pull*', () => {})
  await panel.getByRole('link', { name: 'Settings' }).click()
  await row(panel, 'Back up').click()

  await downloadWith(button(panel, 'Skip'))

  await expect(row(panel, 'Back up')).toContainText('could not sync first')
})

test('a file that is no backup is refused with the cause', async ({ panel }) => {
  await panel.getByRole('link', { name: 'Settings' }).click()
  await chooseFileWith(row(panel, /^Restore/), `${import.meta.dirname}/support/watch.html`)

  await expect(panel.getByRole('alert')).toHaveText('That file is not a Cuepin backup')
})

test('a library larger than any one message is restored, backed up and exported', async ({
  context,
  panel,
  phone
}) => {
  test.slow()
  const largestMessage = 64 * 2 ** 20
  const file = test.info().outputPath('large.json')
  writeFileSync(file, await backupWithLongestWords(phone, 250))
  await panel.getByRole('link', { name: 'Settings' }).click()
  await context.setOffline(true)

  await chooseFileWith(row(panel, /^Restore/), file)
  await button(panel, 'Restore backup').click()
  await row(panel, 'Restored 250 clips').waitFor()
  const backup = await downloadWith(row(panel, 'Back up'))
  await row(panel, 'Export everything').click()
  const markdown = await downloadWith(panel.getByRole('button', { name: /^Markdown/ }))

  expect(statSync(backup.path).size).toBeGreaterThan(largestMessage)
  expect(statSync(markdown.path).size).toBeGreaterThan(largestMessage)
})

async function backupWithLongestWords(phone, clipCount) {
  await phone.clip()
  const [{ id }] = await phone.clips()
  await phone.library.clips.pasteSpokenWords(id, '潮'.repeat(MAX_SPOKEN_WORDS_LENGTH))
  const one = JSON.parse(await textOfFile(backUp(phone.library)))
  const ids = range(clipCount).map(() => randomUUID())
  const copiesOf = ([original]) => ids.map((id) => ({ ...original, id }))
  return JSON.stringify({
    ...one,
    clips: copiesOf(one.clips),
    spokenWords: copiesOf(one.spokenWords)
  })
}
