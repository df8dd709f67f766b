import { formatTime } from '@cuepin/core'
import { range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { createBackup } from '../../test/createBackup.ts'
import { CAPTIONS, linked, TRANSCRIPT, withClip } from '../../test/linkedClip.ts'
import { testLibrary, YOUTUBE_ID } from '../../test/testLibrary.ts'
import { restoreBackup } from '../backup/restoreBackup.ts'

describe('a video’s transcript', () => {
  test('fills the clips that the video has', async () => {
    const { transcripts, words } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    expect(await words()).toMatchObject({ text: 'the tide turns', startMs: 60_000, endMs: 65_000 })
  })

  test('fills a clip that is added later', async () => {
    const { transcripts, addClip } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    const later = await addClip({ ...linked, startMs: 540_000 })
    expect(later.spokenWords.text).toBe('goodbye')
  })

  test('fills a clip again after a trim', async () => {
    const { transcripts, clips, clip, words } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await clips.edit(clip, { endMs: 66_000 })
    expect((await words()).text).toBe('the tide turns the boats lift')
  })

  test('fills a clip once it gets the link', async () => {
    const { transcripts, clips, addClip, words } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    const { id } = await addClip({ video: { title: 'Gezeiten' } })
    await clips.setLink(id, { youtubeVideoId: YOUTUBE_ID })
    expect((await words(id)).text).toBe('the tide turns')
  })

  test('leaves no words in a clip that is linked to another video', async () => {
    const { transcripts, clips, clip } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await clips.setLink(clip.id, { youtubeVideoId: 'Lava0000001' })
    expect(await clips.ids({ search: 'turns' })).toEqual([])
  })

  test('makes its clips searchable by their words', async () => {
    const { transcripts, clips, clip } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    expect(await clips.ids({ search: 'turns' })).toEqual([clip.id])
  })

  test('says that a clip in a silence has no speech', async () => {
    const { transcripts, addClip } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    const silent = await addClip({ ...linked, startMs: 300_000 })
    expect(silent.spokenWords).toMatchObject({ text: '', errorCode: 'no-speech' })
  })

  test('gives a clip the line that runs over from the section before', async () => {
    const { transcripts, addClip } = await testLibrary()
    await transcripts.paste(YOUTUBE_ID, '9:58 before the mark\n10:02 after it')
    const clip = await addClip({ video: { ...linked.video, durationMs: null }, startMs: 600_000 })
    expect(clip.spokenWords.text).toBe('before the mark after it')
  })

  test('is replaced whole by a shorter one', async () => {
    const { transcripts } = await withClip()
    await transcripts.paste(YOUTUBE_ID, '1:00 wrong video\n45:00 still wrong')
    await transcripts.paste(YOUTUBE_ID, '1:00 right')
    expect(await transcripts.lines(YOUTUBE_ID)).toMatchObject([{ text: 'right' }])
  })

  test('takes its words out of the clips when it is removed', async () => {
    const { transcripts, words } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await transcripts.replace(YOUTUBE_ID, { source: 'pasted', lines: [] })
    expect(await words()).toMatchObject({ text: '', errorCode: null })
  })

  test('comes back when its replacement is undone', async () => {
    const { transcripts, words } = await withClip()
    await transcripts.saveCaptions(YOUTUBE_ID, CAPTIONS)
    await transcripts.replace(YOUTUBE_ID, await transcripts.paste(YOUTUBE_ID, TRANSCRIPT))
    expect((await words()).text).toBe('the tied terns')
  })

  test('is in a backup', async () => {
    const library = await withClip()
    await library.transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    const restored = await testLibrary()
    await restoreBackup(restored, await createBackup(library))
    expect(await restored.transcripts.lines(YOUTUBE_ID)).toHaveLength(4)
  })

  test('is not replaced by text with no times', async () => {
    const { transcripts } = await withClip()
    await expect(transcripts.paste(YOUTUBE_ID, 'the tide turns')).rejects.toThrow('no timed lines')
  })

  test('that is too long is refused with the limit', async () => {
    const { transcripts } = await withClip()
    const lines = range(1600).map((minute) => `${formatTime(minute * 60_000)} ${'a'.repeat(1000)}`)
    await expect(transcripts.paste(YOUTUBE_ID, lines.join('\n'))).rejects.toThrow('1,500,000')
  })
})

describe('words that a person gives a clip', () => {
  test('are never replaced by the transcript', async () => {
    const { transcripts, clips, clip, words } = await withClip()
    await clips.pasteSpokenWords(clip.id, 'What I heard')
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await clips.edit(clip, { endMs: 66_000 })
    expect((await words()).text).toBe('What I heard')
  })

  test('give way to the transcript when they are cleared', async () => {
    const { transcripts, clips, clip, words } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await clips.pasteSpokenWords(clip.id, 'What I heard')
    await clips.pasteSpokenWords(clip.id, '')
    expect((await words()).text).toBe('the tide turns')
  })

  test('fill the video’s other clips too, if they are a whole transcript', async () => {
    const { clips, clip, addClip, words } = await withClip()
    const other = await addClip({ ...linked, startMs: 540_000 })
    await clips.pasteSpokenWords(clip.id, TRANSCRIPT)
    expect([await words(), await words(other.id)]).toMatchObject([
      { text: 'the tide turns' },
      { text: 'goodbye' }
    ])
  })

  test('do not replace a transcript that covers more of the video', async () => {
    const { transcripts, clips, clip } = await withClip()
    await transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await clips.pasteSpokenWords(clip.id, '1:00 the tide is turning\n2:00 slowly')
    expect(await transcripts.lines(YOUTUBE_ID)).toHaveLength(4)
  })

  test('are cut to its range, if they are a whole transcript and it has no link', async () => {
    const { clips, addClip, words } = await withClip()
    const { id } = await addClip({ video: { title: 'Gezeiten' } })
    await clips.pasteSpokenWords(id, TRANSCRIPT)
    expect(await words(id)).toMatchObject({ text: 'the tide turns', source: 'pasted' })
  })
})
