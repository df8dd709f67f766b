import { upsertOf } from '@cuepin/core'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { createBackup } from '../../test/createBackup.ts'
import { testLibrary, testServer } from '../../test/testLibrary.ts'
import { restoreBackup } from './restoreBackup.ts'

const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' })
)

const anyClip = fc.record({
  video: fc.record({
    youtubeVideoId: fc.constantFrom(null, 'Video000001', 'Video000002'),
    title: anyText,
    channel: anyText,
    durationMs: fc.constantFrom(null, 7_200_000),
    uploadedOn: fc.constantFrom(null, '2024-02-29')
  }),
  startMs: fc.nat(3_600_000),
  note: anyText,
  board: fc.nat(4),
  words: fc.option(anyText),
  summary: fc.option(anyText),
  transcript: fc.option(fc.lorem()),
  correctedTitle: fc.option(anyText),
  isDeleted: fc.boolean()
})

const anyLibrary = fc.record({
  preRollSec: fc.nat(30),
  boardNames: fc.array(anyText, { maxLength: 3 }),
  clips: fc.array(anyClip)
})

async function build({ preRollSec, boardNames, clips }) {
  const api = testServer()
  const library = await testLibrary({ api })
  await library.settings.edit({ preRollSec })
  const boardIds = await Promise.all(
    boardNames.map((name, index) => library.addBoard(`${index} ${name}`))
  )

  for (const { video, startMs, note, board, ...later } of clips) {
    const { words, summary, transcript, correctedTitle, isDeleted } = later
    const clip = await library.addClip({ video, startMs, note, boardId: boardIds[board] ?? null })
    if (correctedTitle !== null)
      await library.videos.correct(clip.video.id, { title: correctedTitle })
    if (video.youtubeVideoId && transcript !== null) {
      await library.videos.saveFacts(video)
      await library.transcripts.replace(video.youtubeVideoId, {
        source: 'pasted',
        lines: [{ startMs, text: transcript }]
      })
    }
    if (words !== null) await library.clips.pasteSpokenWords(clip.id, `Said ${words}`)
    if (summary !== null) {
      const row = {
        ...clip,
        status: 'ready',
        text: `In short ${summary}`,
        model: 'any',
        errorCode: null
      }
      await api.push({ changes: [upsertOf('summaries', row)] })
    }
    if (isDeleted) await library.clips.remove([clip.id])
  }
  await library.sync.run()
  return library
}

async function contentOf({ settings, boards, clips, transcripts }) {
  const allClips = await clips.list({ sort: 'title' })
  return {
    settings: await settings.get(),
    boards: await boards.list(),
    // That a clip has no words is not backed up, but found again from its transcript.
    clips: allClips.map((clip) => (clip.spokenWords?.text ? clip : { ...clip, spokenWords: null })),
    transcripts: await Promise.all(allClips.map(({ video }) => transcripts.lines(video.id)))
  }
}

async function restoreThroughAFile(source, target) {
  await restoreBackup(target, await createBackup(source))
}

const forAnyLibrary = (check) =>
  fc.assert(fc.asyncProperty(anyLibrary, async (plan) => check(await build(plan))))

test('any library is the same after a backup and a restore on another server', () =>
  forAnyLibrary(async (source) => {
    const api = testServer()
    const [target, targetsOtherDevice] = [await testLibrary({ api }), await testLibrary({ api })]
    await restoreThroughAFile(source, target)
    await target.sync.run()
    await targetsOtherDevice.sync.run()

    expect(await contentOf(targetsOtherDevice)).toEqual(await contentOf(source))
  }))

test('restoring any library a second time changes nothing', () =>
  forAnyLibrary(async (source) => {
    const target = await testLibrary()
    await restoreThroughAFile(source, target)
    await target.sync.run()
    await restoreThroughAFile(source, target)

    expect(await target.sync.unsynced()).toEqual({ pending: 0, failed: 0 })
  }))

test('restoring any library into itself changes nothing', () =>
  forAnyLibrary(async (library) => {
    const before = await library.sync.unsynced()
    await restoreThroughAFile(library, library)

    expect(await library.sync.unsynced()).toEqual(before)
  }))
