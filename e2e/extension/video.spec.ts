import { range } from 'es-toolkit'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch } from './support/youtube.ts'

const clipsOf = (page) => page.getByRole('list', { name: 'In this video' }).getByRole('listitem')
const line = (page, number) =>
  page.getByRole('group', { name: 'Transcript' }).getByText(`Line ${number}.`, { exact: true })

/** Saves a clip at 1:02–1:32 of a video whose lines are five seconds long. */
async function clipLecture(phone) {
  const lines = range(120).map((index) => ({ startMs: index * 5000, text: `Line ${index}.` }))
  await phone.clip({ startMs: 62_000, text: 'The coin' })
  await phone.library.transcripts.saveCaptions(lecture.youtubeVideoId, lines)
  await phone.library.sync.run()
}

async function openVideo(panel) {
  await panel.getByRole('tab', { name: 'Videos' }).click()
  await panel.getByRole('link', { name: lecture.title }).click()
}

async function openTranscript(panel, phone) {
  await clipLecture(phone)
  await openVideo(panel)
  await panel.getByRole('tab', { name: 'Transcript' }).click()
}

test('a click on a clip of a video plays it in the YouTube tab', async ({
  context,
  panel,
  phone
}) => {
  await clipLecture(phone)
  const youtube = await watch(context, lecture)
  await openVideo(panel)

  await clipsOf(panel).getByText('The coin').click()

  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(62)
})

test('Clip here makes the first clip of the video beside the panel', async ({ youtube, panel }) => {
  await youtube.pauseAt(130)
  await panel.getByRole('link', { name: 'In this video' }).click()

  await button(panel, 'Clip here').click()

  await expect(clipsOf(panel)).toHaveText([/2:07–2:37/])
})

test("a clip that was opened from its video's page closes back to it", async ({ panel, phone }) => {
  await clipLecture(phone)
  await openVideo(panel)
  await button(panel, 'Options for 1:02–1:32').click()
  await button(panel, 'Edit clip').click()

  await panel.getByRole('textbox', { name: 'Note' }).press('Escape')

  await expect(clipsOf(panel)).toHaveCount(1)
})

test('a video that is only watched is offered no transcript', async ({ context, panel }) => {
  await watch(context, lecture)
  await panel.getByRole('link', { name: 'In this video' }).click()

  await panel.getByRole('tab', { name: 'Transcript' }).click()

  await expect(panel.getByText('once it has a clip')).toBeVisible()
})

test('the transcript follows the YouTube tab', async ({ youtube, panel, phone }) => {
  await openTranscript(panel, phone)

  await youtube.pauseAt(502)

  await expect(line(panel, 100)).toBeInViewport()
})

test('a click on a line seeks the YouTube tab', async ({ youtube, panel, phone }) => {
  await youtube.pauseAt(502)
  await openTranscript(panel, phone)

  await line(panel, 102).click()

  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(510)
})

test('a search of the transcript brings its match into view', async ({ panel, phone }) => {
  await openTranscript(panel, phone)

  await panel.getByLabel('Search the transcript').fill('line 117')

  await expect(line(panel, 117)).toBeInViewport()
})

test('a first and a last line make a clip of exactly those words', async ({ panel, phone }) => {
  await openTranscript(panel, phone)
  await button(panel, 'Select lines').click()
  await line(panel, 2).click()
  await line(panel, 4).click()

  await button(panel, 'Save clip').click()

  await expect
    .poll(async () => (await phone.clips())[0].spokenWords?.text)
    .toBe('Line 2. Line 3. Line 4.')
})

test('two clicks trim a clip to whole lines', async ({ panel, phone }) => {
  await clipLecture(phone)
  await rowsOf(panel).click()

  await button(panel, 'Take in all of: Line 12.').click()
  await button(panel, 'Take in all of: Line 18.').click()
  await button(panel, 'Save').click()

  await expect.poll(phone.clips).toMatchObject([{ startMs: 60_000, endMs: 95_000 }])
})

test("the editor steps to the video's next clip", async ({ panel, phone }) => {
  await phone.clip({ startMs: 300_000 })
  await phone.clip({ text: 'The earlier one' })
  await panel.getByText('The earlier one').click()

  await button(panel, 'Next clip').click()

  await expect(panel.getByRole('textbox', { name: 'Start' })).toHaveValue('5:00')
})
