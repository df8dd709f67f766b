import { writeFileSync } from 'node:fs'
import { chooseFileWith } from './support/files.ts'
import { button, clickTwiceAtOnce, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture } from './support/youtube.ts'

const LINK = `https://youtu.be/${lecture.youtubeVideoId}`

async function paste(field, text) {
  await field.click()
  await field.page().evaluate((copied) => navigator.clipboard.writeText(copied), text)
  await field.press('ControlOrMeta+V')
}

async function importTwoClips(panel) {
  await button(panel, 'Add a clip').click()
  await paste(panel.getByLabel('Video link'), `${LINK}\n0:10 Welcome\n1:00 The odds`)
  await button(panel, 'Import 2 clips').click()
}

test("Add Clip makes a clip at its link's time", async ({ panel }) => {
  await button(panel, 'Add a clip').click()
  await paste(panel.getByLabel('Video link'), `${LINK}?t=90`)
  await button(panel, 'Save').click()

  await expect(rowsOf(panel)).toContainText(['1:30–2:00'])
})

test('two clicks on Save make one clip', async ({ panel }) => {
  await button(panel, 'Add a clip').click()
  await panel.getByLabel('Video link').fill(LINK)

  await clickTwiceAtOnce(button(panel, 'Save'))

  await expect(rowsOf(panel)).toHaveCount(1)
})

test('two clicks on Import leave nothing in Recently deleted', async ({ panel }) => {
  await button(panel, 'Add a clip').click()
  await paste(panel.getByLabel('Video link'), `${LINK}\n0:10 Welcome\n1:00 The odds`)

  await clickTwiceAtOnce(button(panel, 'Import 2 clips'))
  await expect(rowsOf(panel)).toHaveCount(2)

  await panel.getByRole('link', { name: 'Settings', exact: true }).click()
  await panel.getByText('Recently deleted').click()
  await expect(panel.getByRole('heading', { name: 'Nothing deleted' })).toBeVisible()
})

test('Add Clip shows a video under the title that the person gave it', async ({ panel, phone }) => {
  await phone.clip()
  await phone.library.videos.correct(lecture.youtubeVideoId, { title: 'Lecture 8' })
  await phone.library.sync.run()
  await expect(rowsOf(panel)).toContainText('Lecture 8')

  await button(panel, 'Add a clip').click()
  await panel.getByLabel('Video link').fill(LINK)

  await expect(panel.getByRole('region', { name: 'Add clip' })).toContainText('Lecture 8')
})

test('a list pasted into Add Clip is imported, and reaches the phone', async ({ panel, phone }) => {
  await importTwoClips(panel)

  await expect.poll(phone.clips).toMatchObject([{ startMs: 60_000 }, { startMs: 10_000 }])
})

test('one Undo takes an import back', async ({ panel }) => {
  await importTwoClips(panel)
  await button(panel, 'Undo').click()

  await expect(panel.getByText('No clips yet')).toBeVisible()
})

test("LosslessCut's file is imported once its video is named", async ({ panel }, testInfo) => {
  const path = testInfo.outputPath('cuts.csv')
  writeFileSync(path, 'Start,End,Name\n12.5,48.25,Take off\n')
  await panel.getByRole('link', { name: 'Settings' }).click()
  await panel.getByRole('button', { name: 'Import clips' }).click()
  await chooseFileWith(button(panel, 'Choose a file'), path)
  await panel.getByLabel('Video link').fill(LINK)
  await button(panel, 'Import 1 clip').click()

  await expect(rowsOf(panel)).toContainText(['0:12–0:48'])
})
