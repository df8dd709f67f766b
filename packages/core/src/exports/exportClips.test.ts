import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { exportedFile, exportedText } from '../../test/exported.ts'
import { anotherVideo, fullClip } from '../../test/fullClip.ts'

test.each(['losslessCut', 'timeList'])('%s refuses clips of two videos', async (format) => {
  const clips = [fullClip(), fullClip({ video: anotherVideo() })]
  await expect(exportedText(format, clips)).rejects.toThrow('Choose clips of one video')
})

test.each([
  ['論文 ideas', 'Cuepin 論文 ideas.md'],
  ['../../a\\b: "c"?\n', 'Cuepin a b c.md'],
  ['photo\u202egnp.exe', 'Cuepin photognp exe.md'],
  ['???', 'Cuepin.md']
])('the title %j gives the file name %s', (title, name) => {
  expect(exportedFile('markdown', [], { title }).name).toBe(name)
})

test('a long title gives a name that a file system takes', () => {
  const { name } = exportedFile('losslessCut', [], { title: '論'.repeat(500) })
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
})

test.each(['markdown', 'obsidian', 'csv', 'timeline', 'webPage'])(
  '%s gives its first part before it has read every clip',
  async (format) => {
    let readCount = 0
    const clips = range(5000)
      .values()
      .map(() => fullClip({ startMs: readCount++ }))

    await exportedFile(format, clips).parts.next()

    expect(readCount).toBeLessThan(2000)
  }
)
