import { TRANSCRIPT_SECTION_MS } from '@cuepin/core'
import { range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { createBackup } from '../../test/createBackup.ts'
import { testLibrary, tides, YOUTUBE_ID } from '../../test/testLibrary.ts'
import { ROWS_PER_CHUNK } from './chunks.ts'
import { restoreBackup } from './restoreBackup.ts'

const video = { ...tides, youtubeVideoId: YOUTUBE_ID, durationMs: null }
const CAPTIONS = [{ startMs: 60_000, text: 'the tied terns' }]
const PASTED = '1:00 the tide turns\n1:05 the boats lift'

/** Two accounts that have each clipped the same video at 1:00. */
async function twoLibraries() {
  const [source, target] = [await testLibrary(), await testLibrary()]
  const [backedUp, own] = [await source.addClip({ video }), await target.addClip({ video })]
  const restore = async () => restoreBackup(target, await createBackup(source))
  const wordsOf = async ({ id }) => (await target.clips.get(id)).spokenWords.text
  return { source, target, backedUp, own, restore, wordsOf }
}

describe('the details of a video that both have', () => {
  test('gain what YouTube had told the backup’s library', async () => {
    const { source, target, restore } = await twoLibraries()
    await source.videos.saveFacts({ ...video, uploadedOn: '2024-02-29' })
    await restore()

    expect(await target.videos.get(YOUTUBE_ID)).toMatchObject({ uploadedOn: '2024-02-29' })
  })

  test('keep the later correction of each', async () => {
    const { source, target, restore } = await twoLibraries()
    await source.videos.correct(YOUTUBE_ID, { title: 'Earlier', channel: 'Sea School' })
    await target.videos.correct(YOUTUBE_ID, { title: 'Later' })
    await restore()

    expect(await target.videos.get(YOUTUBE_ID)).toMatchObject({
      title: 'Later',
      channel: 'Sea School'
    })
  })
})

describe('the transcript of a video that both have', () => {
  test('is the backup’s paste rather than the library’s captions', async () => {
    const { source, target, own, restore, wordsOf } = await twoLibraries()
    await source.transcripts.paste(YOUTUBE_ID, PASTED)
    await target.transcripts.saveCaptions(YOUTUBE_ID, CAPTIONS)
    await restore()

    expect(await wordsOf(own)).toBe('the tide turns')
  })

  test('gives a restored clip its words when the library’s is the newer', async () => {
    const { source, target, backedUp, restore, wordsOf } = await twoLibraries()
    await source.transcripts.saveCaptions(YOUTUBE_ID, CAPTIONS)
    await target.transcripts.paste(YOUTUBE_ID, PASTED)
    await restore()

    expect(await wordsOf(backedUp)).toBe('the tide turns')
  })

  test('fills a clip at its far end, however many sections it has', async () => {
    const { source, target, restore, wordsOf } = await twoLibraries()
    const lines = range(ROWS_PER_CHUNK + 3).map((section) => ({
      startMs: section * TRANSCRIPT_SECTION_MS,
      text: `section ${section}`
    }))
    await source.transcripts.saveCaptions(YOUTUBE_ID, lines)
    const last = await target.addClip({ video, startMs: lines.at(-1).startMs })
    await restore()

    expect(await wordsOf(last)).toBe(lines.at(-1).text)
  })

  test('stays removed if that was done after the backup', async () => {
    const { source, target, restore } = await twoLibraries()
    await source.transcripts.paste(YOUTUBE_ID, PASTED)
    await restore()
    await target.transcripts.replace(YOUTUBE_ID, { source: 'pasted', lines: [] })
    await restore()

    expect(await target.transcripts.lines(YOUTUBE_ID)).toEqual([])
  })
})
