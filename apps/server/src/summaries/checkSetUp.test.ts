import { searchAnswer, videoResult } from '@cuepin/dev/youtube/answers'
import { createYouTube } from '@cuepin/youtube'
import { expect, test } from 'vitest'
import { createFakeSummarizer } from '../../test/fakeSummarizer.ts'
import { readSettings } from '../settings.ts'
import { loadYouTube, youtubeSettingsSchema } from '../youtube/settings.ts'
import { checkSetUp } from './checkSetUp.ts'
import { createSummarizer, summarySettingsSchema } from './settings.ts'

const VIDEO_ID = 'Lecture0001'

const check = (services) => Array.fromAsync(checkSetUp(services, VIDEO_ID, 30_000))

test('the check says which calls work, and why the others do not', async () => {
  const found = JSON.stringify(searchAnswer([videoResult(VIDEO_ID, 'Entropy', 'Example Lectures')]))
  const youtube = createYouTube(async ({ path }) =>
    path.includes('/search') ? { status: 200, body: found } : { status: 429, body: '' }
  )

  expect(await check({ summarizer: createFakeSummarizer(), youtube })).toEqual([
    { name: 'Model', verdict: 'ok', note: expect.stringMatching(/^In short: Water boils/) },
    { name: 'Captions', verdict: 'FAILED', note: 'YouTube answered with status 429' },
    { name: 'Upload date', verdict: 'FAILED', note: 'YouTube answered with status 429' },
    { name: 'Search', verdict: 'ok', note: 'Entropy' }
  ])
})

test('with no settings, both services are off', async () => {
  const settings = readSettings(summarySettingsSchema.and(youtubeSettingsSchema), {})
  const findings = await check({
    summarizer: createSummarizer(settings),
    youtube: await loadYouTube(settings)
  })

  expect(findings.map(({ verdict }) => verdict)).toEqual(['off', 'off'])
})

test('a model’s address without its name is refused', () => {
  const env = { SUMMARY_MODEL_URL: 'http://localhost:11434/v1' }
  expect(() => readSettings(summarySettingsSchema, env)).toThrow('SUMMARY_MODEL_NAME is not set.')
})
