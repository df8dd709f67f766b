import { writeFileSync } from 'node:fs'
import { sampleVideos } from '@cuepin/dev/sample/videos'
import { chooseFileWith } from './support/files.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch } from './support/youtube.ts'

/** What the lecture says at 1:00. */
const SAID = sampleVideos.entropy.script[1]
const SRT = '1\n00:01:02,000 --> 00:01:05,000\nFrom the file.'

const wordsIn = (panel) => panel.getByRole('region', { name: 'Spoken words' })
const summaryIn = (panel) => panel.getByRole('region', { name: 'Summary' })

async function answerQuestion(panel, answer = 'Yes, ask YouTube') {
  await button(panel, 'Set up').click()
  await button(panel, answer).click()
}

/** Clips the lecture at 1:00 with Alt+C, and opens the clip in the panel. */
async function clipAndOpen(context, panel) {
  const tab = await watch(context, lecture)
  await tab.pauseAt(63)
  await tab.pressShortcut()
  await tab.note.press('Enter')
  await panel.bringToFront()
  await rowsOf(panel).click()
}

test('a clip gets its words from the captions', async ({ context, panel }) => {
  await answerQuestion(panel)
  await clipAndOpen(context, panel)

  await expect(wordsIn(panel)).toContainText(SAID)
})

test('Summarize works from the captions', async ({ context, panel }) => {
  await answerQuestion(panel)
  await clipAndOpen(context, panel)
  await wordsIn(panel).getByText(SAID).waitFor()

  await button(panel, 'Summarize').click()

  await expect(summaryIn(panel)).toContainText('Stand-in summary')
})

test('no request to YouTube carries the person’s cookies', async ({ context, panel }) => {
  await context.addCookies([{ name: 'SID', value: 'signed-in', url: 'https://www.youtube.com' }])
  const playerRequest = context.waitForEvent('request', (sent) => sent.url().includes('/v1/player'))
  await answerQuestion(panel)
  await clipAndOpen(context, panel)

  expect(await (await playerRequest).allHeaders()).not.toHaveProperty('cookie')
})

test('after a block, Cuepin waits until the time that it names', async ({
  context,
  panel,
  youtubeApi
}) => {
  youtubeApi.behaviour = 'blocking'
  await answerQuestion(panel)
  await clipAndOpen(context, panel)

  await expect(wordsIn(panel)).toContainText(/turning Cuepin away.* tries again at/)
  expect(youtubeApi.requests).toHaveLength(1)
})

test('while YouTube hangs, Summarize gives up at no cost', async ({
  context,
  panel,
  youtubeApi
}) => {
  youtubeApi.behaviour = 'hanging'
  await answerQuestion(panel)
  await clipAndOpen(context, panel)

  await button(panel, 'Summarize').click()

  await expect(summaryIn(panel)).toContainText('no usable answer', { timeout: 60_000 })
  await expect(summaryIn(panel)).toContainText('20 of 20 left today')
})

test('after a no, YouTube is not asked', async ({ context, panel, youtubeApi }) => {
  await answerQuestion(panel, 'No thanks')
  await clipAndOpen(context, panel)

  await expect(wordsIn(panel)).toContainText('off in Settings')
  expect(youtubeApi.requests).toEqual([])
})

test('a no can be taken back where the words are missing', async ({ context, panel }) => {
  await answerQuestion(panel, 'No thanks')
  await clipAndOpen(context, panel)

  await button(panel, 'Turn on').click()
  await button(panel, 'Yes, ask YouTube').click()

  await expect(wordsIn(panel)).toContainText(SAID)
})

test('a subtitle file gives a clip its words', async ({ panel, phone }, testInfo) => {
  const path = testInfo.outputPath('talk.srt')
  writeFileSync(path, SRT)
  await phone.clip()
  await rowsOf(panel).click()

  await button(panel, 'Add transcript').click()
  await chooseFileWith(button(panel, 'Choose a file'), path)

  await expect(wordsIn(panel)).toContainText('From the file.')
})

test('words wait for a YouTube tab, and come once one is open', async ({
  context,
  panel,
  phone
}) => {
  await answerQuestion(panel)
  await phone.clip()
  await rowsOf(panel).click()
  await expect(wordsIn(panel)).toContainText('through an open YouTube tab')

  await watch(context, lecture)

  await expect(wordsIn(panel)).toContainText(SAID)
})

test('a phone’s capture gets its link and words through any tab', async ({
  context,
  panel,
  phone
}) => {
  await answerQuestion(panel)
  await watch(context, lecture)
  const { title, channel, durationMs, youtubeVideoId } = sampleVideos.cutting

  await phone.clip({
    video: { title, channel, durationMs, youtubeVideoId: null, uploadedOn: null }
  })

  await expect
    .poll(phone.clips)
    .toMatchObject([{ video: { youtubeVideoId }, spokenWords: { source: 'captions' } }])
})

test('Find link offers a match that is less than certain', async ({ context, panel, phone }) => {
  await answerQuestion(panel)
  const { title, channel, youtubeVideoId } = sampleVideos.cutting
  await phone.clip({ video: { ...lecture, title, channel, youtubeVideoId: null } })
  await rowsOf(panel).click()
  await watch(context, lecture)

  await button(panel, 'Find link').click()
  await panel.getByRole('button', { name: 'Same title and channel' }).click()

  await expect.poll(phone.clips).toMatchObject([{ video: { youtubeVideoId } }])
})
