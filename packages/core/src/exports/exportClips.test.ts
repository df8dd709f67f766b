import { expect, test } from 'vitest'
import { anotherVideo, fullClip } from '../../test/fullClip.ts'
import { exportClips } from './exportClips.ts'

test.each(['losslessCut', 'timeList'])('%s refuses clips of two videos', (format) => {
  const clips = [fullClip(), fullClip({ video: anotherVideo() })]
  expect(() => exportClips(clips, format, 'Thesis')).toThrow('Choose clips of one video')
})

test.each([
  ['論文 ideas', 'Cuepin 論文 ideas.md'],
  ['../../a\\b: "c"?\n', 'Cuepin a b c.md'],
  ['???', 'Cuepin.md']
])('the title %j gives the file name %s', (title, name) => {
  expect(exportClips([fullClip()], 'markdown', title).name).toBe(name)
})

test('a long title gives a name that a file system takes', () => {
  const { name } = exportClips([fullClip()], 'losslessCut', '論'.repeat(500))
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
})
