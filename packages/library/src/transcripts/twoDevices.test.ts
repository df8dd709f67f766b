import { range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { CAPTIONS, linked, TRANSCRIPT, withClip } from '../../test/linkedClip.ts'
import { testLibrary, testServer, YOUTUBE_ID } from '../../test/testLibrary.ts'

async function syncEach(...devices) {
  for (const device of devices) await device.sync.run()
}

describe('on two devices', () => {
  async function twoDevices() {
    const api = testServer()
    const [phone, desktop] = [await withClip(api), await withClip(api)]
    await syncEach(phone, desktop, phone)
    return { api, phone, desktop }
  }

  test('a transcript fills a clip that the other device made offline', async () => {
    const { phone, desktop } = await twoDevices()
    await desktop.transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    const { id } = await phone.addClip({ ...linked, startMs: 540_000 })

    await syncEach(desktop, phone, desktop)
    expect((await desktop.words(id)).text).toBe('goodbye')
  })

  test('a paste beats captions that were fetched later', async () => {
    const { phone, desktop } = await twoDevices()
    await desktop.transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await phone.transcripts.saveCaptions(YOUTUBE_ID, CAPTIONS)

    await syncEach(phone, desktop, phone, desktop)
    expect([await phone.words(), await desktop.words()]).toMatchObject([
      { text: 'the tide turns' },
      { text: 'the tide turns' }
    ])
  })

  test('the words end up as those of the trim that won', async () => {
    const { phone, desktop } = await twoDevices()
    await phone.transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await syncEach(phone, desktop)
    await desktop.clips.edit(phone.clip, { startMs: 57_000 })
    await desktop.clips.edit(phone.clip, { startMs: 56_000 })
    await phone.clips.edit(phone.clip, { endMs: 66_000 })

    await syncEach(desktop, phone, desktop)
    expect((await desktop.words(phone.clip.id)).text).toBe('the tide turns the boats lift')
  })

  test('words that were cleared stay cleared when the transcript’s take their place', async () => {
    const { phone, desktop } = await twoDevices()
    await phone.transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await phone.clips.pasteSpokenWords(phone.clip.id, 'What I heard')
    await syncEach(phone, desktop)
    await phone.clips.pasteSpokenWords(phone.clip.id, '')

    await syncEach(phone, desktop)
    expect((await desktop.words(phone.clip.id)).text).toBe('the tide turns')
  })

  test('words typed on one beat a transcript that the other gets later', async () => {
    const { phone, desktop } = await twoDevices()
    await desktop.clips.pasteSpokenWords(phone.clip.id, 'What I heard')
    await phone.clips.pasteSpokenWords(phone.clip.id, TRANSCRIPT)

    await syncEach(phone, desktop, phone)
    expect((await phone.words()).text).toBe('What I heard')
  })

  test('words typed on one outlast the emptying of the transcript’s words on the other', async () => {
    const { phone, desktop } = await twoDevices()
    await phone.transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await desktop.clips.pasteSpokenWords(phone.clip.id, 'What I heard')
    await phone.clips.pasteSpokenWords(phone.clip.id, '')

    await syncEach(phone, desktop, phone)
    expect((await phone.words()).text).toBe('What I heard')
  })

  test('a new device takes the words as they are, and pushes none', async () => {
    const { api, phone } = await twoDevices()
    await phone.transcripts.paste(YOUTUBE_ID, TRANSCRIPT)
    await phone.sync.run()
    const before = await api.pull({ since: 0 })

    await syncEach(await testLibrary({ api }))
    expect((await api.pull({ since: 0 })).changes).toEqual(before.changes)
  })

  test('ten hours of Hindi sync in rows of under 100 kB', async () => {
    const { api, phone, desktop } = await twoDevices()
    const text = 'ज्वार आता है और नावें धीरे धीरे ऊपर उठने लगती हैं'
    const lines = range(12_000).map((index) => ({ startMs: index * 3000, text }))
    await phone.transcripts.saveCaptions(YOUTUBE_ID, lines)
    await syncEach(phone, desktop)

    const { changes } = await api.pull({ since: 0 })
    const sizes = changes.map((change) => Buffer.byteLength(JSON.stringify(change)))
    expect(Math.max(...sizes)).toBeLessThan(100_000)
    expect(await desktop.transcripts.lines(YOUTUBE_ID)).toHaveLength(12_000)
  })
})
