import { sampleVideos } from '@cuepin/dev/sample/videos'
import { randomUUID } from 'node:crypto'
import { expect, test } from './fixtures.ts'
import { finishSetup, phoneIn, press, signIn } from './steps.ts'

/** What the lecture says just after 12:10. */
const SAID = sampleVideos.entropy.script[0]

// The first visit waits while Metro compiles the app.
test.setTimeout(900_000)

/** As a new user, taps the bubble at 12:10, saves, and opens the clip. */
async function captureAndOpen(page, stack, { answer, behaviour = 'answering' } = {}) {
  await signIn(page, stack, `${randomUUID()}@example.org`)
  await finishSetup(page, answer)
  await page.getByLabel('Search and captions').selectOption(behaviour)
  await page.getByRole('button', { name: 'Switch to YouTube' }).click()
  await press(page, 'Capture this moment')
  await press(page, 'Save')
  await press(page, 'Switch to Cuepin')
  await phoneIn(page)
    .getByRole('button', { name: /Entropy/ })
    .getByText('12:07–12:37')
    .click()
  return phoneIn(page)
}

test('one tap gives a clip with its link and words', async ({ page, stack }) => {
  const phone = await captureAndOpen(page, stack)
  await expect(phone.getByText(/Cuepin found this link/)).toBeVisible()
  await expect(phone.getByText(SAID).last()).toBeVisible()
})

test("Summarize sums up a captured clip's words", async ({ page, stack }) => {
  const phone = await captureAndOpen(page, stack)
  await phone.getByText(SAID).last().waitFor()

  await press(page, 'Summarize')

  await expect(phone.getByText(/Stand-in summary/)).toBeVisible()
})

test('while YouTube blocks, the clip is kept and says when Cuepin tries again', async ({
  page,
  stack
}) => {
  const phone = await captureAndOpen(page, stack, { behaviour: 'blocking' })
  await expect(phone.getByText(/turning Cuepin away.* tries again at/)).toBeVisible()
})

test('while YouTube hangs, the clip is kept and the search gives up', async ({ page, stack }) => {
  const phone = await captureAndOpen(page, stack, { behaviour: 'hanging' })
  await expect(phone.getByText(/no usable answer/)).toBeVisible({ timeout: 60_000 })
})

test('after a no, the clip stays without its link', async ({ page, stack }) => {
  const phone = await captureAndOpen(page, stack, { answer: 'No thanks' })
  await expect(phone.getByText('Add link first')).toBeVisible()
})
