import { describe, expect, test } from 'vitest'
import { exportedText } from '../../test/exported.ts'
import { anotherVideo, fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'

const privateClip = fullClip({
  note: noteFromText('private note'),
  summary: { text: 'private summary' },
  spokenWords: { text: 'private words' },
  board: { name: 'private board' }
})

describe.each(['linkList', 'webPage'])('%s', (format) => {
  test('holds nothing private', async () => {
    expect(await exportedText(format, [privateClip])).not.toContain('private')
  })

  test('adds only the note when notes are included', async () => {
    const text = await exportedText(format, [privateClip], { includesNotes: true })
    expect(text.match(/private \w+/g)).toEqual(['private note'])
  })
})

test('a list has a timed link for each clip, in order', async () => {
  expect(await exportedText('linkList', [fullClip(), fullClip({ startMs: 5000 })])).toBe(
    'Tides, part 2 – Ocean Lectures – 12:04–13:30 – https://youtu.be/Qw8_zX-41aB?t=724\n\n' +
      'Tides, part 2 – Ocean Lectures – 0:05–13:30 – https://youtu.be/Qw8_zX-41aB?t=5'
  )
})

describe('a web page', () => {
  test('links each clip to its moment', async () => {
    expect(await exportedText('webPage', [fullClip()])).toContain(
      '<a href="https://youtu.be/Qw8_zX-41aB?t=724">'
    )
  })

  test("holds a video's thumbnail once, for all of its clips", async () => {
    const downloadThumbnail = async () => 'data:image/jpeg;base64,AAAA'
    const html = await exportedText('webPage', [fullClip(), fullClip()], { downloadThumbnail })
    expect(html.match(/url\(.*?\)/g)).toEqual(['url("data:image/jpeg;base64,AAAA")'])
  })

  test('points at a thumbnail that could not be downloaded', async () => {
    const html = await exportedText('webPage', [fullClip()], {
      downloadThumbnail: async () => null
    })
    expect(html).toContain('url("https://i.ytimg.com/vi/Qw8_zX-41aB/mqdefault.jpg")')
  })

  test("keeps people's text as text", async () => {
    const text = '</title><script>"&'
    const clip = fullClip({
      video: anotherVideo({ title: text, channel: text }),
      note: noteFromText(text)
    })
    const html = await exportedText('webPage', [clip], { title: text, includesNotes: true })
    expect(html.match(/.{4}script.{15}/g)).toEqual(Array(5).fill('&lt;script&gt;&quot;&amp;'))
  })
})
