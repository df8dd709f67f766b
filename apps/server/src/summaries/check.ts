// The command behind `npm run check-summaries`.
import { parseVideoLink } from '@cuepin/core'
import { runCommand } from '../process.ts'
import { readSettings } from '../settings.ts'
import { loadYouTube, youtubeSettingsSchema } from '../youtube/settings.ts'
import { checkSetUp } from './checkSetUp.ts'
import { createSummarizer, summarySettingsSchema, summaryLimitsSchema } from './settings.ts'

/** The first video on YouTube, which is likelier than most to stay there. */
const DEFAULT_LINK = 'https://youtu.be/jNQXAC9IVRw'

await runCommand(async () => {
  const { videoId } = parseVideoLink(process.argv[2] ?? DEFAULT_LINK)
  const settings = readSettings(
    summarySettingsSchema.and(summaryLimitsSchema).and(youtubeSettingsSchema)
  )
  const services = {
    summarizer: createSummarizer(settings),
    youtube: await loadYouTube(settings)
  }

  const findings = checkSetUp(services, videoId, settings.SUMMARY_TIMEOUT_SECONDS * 1000)
  for await (const { name, verdict, note } of findings) {
    console.log(`${name.padEnd(12)} ${verdict.padEnd(7)} ${note}`)
    if (verdict === 'FAILED') process.exitCode = 1
  }
})
