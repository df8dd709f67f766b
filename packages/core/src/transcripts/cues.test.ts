import { expect, test } from 'vitest'
import { linesOfCues, spokenText } from './cues.ts'

const textsOf = (...cues) =>
  [...linesOfCues(cues.map(([startMs, endMs, text]) => ({ startMs, endMs, text })))].map(
    ({ text }) => text
  )

test.each([
  ['it&amp;#39;s R&amp;D', "it's R&D"],
  ['<i>so</i> a < b', 'so a < b'],
  ['two\nlines', 'two lines'],
  ['[Music] ♪ hello ♪ [Applause]', 'hello'],
  ['[音楽]こんにちは', 'こんにちは'],
  ['&amp;gt;&amp;gt; Ready? >> Yes.', 'Ready? Yes.'],
  ['>> 8 >> 2 is two', '8 >> 2 is two'],
  ['\u200b \u200bwel\u200bcome\u200b \u200b', 'welcome'],
  ['take list[index] from [0, 1]', 'take list[index] from [0, 1]'],
  ['nul\0, bell\x07 and half \ud83d', 'nul, bell and half']
])('the caption %j is spoken as %j', (shown, spoken) => {
  expect(spokenText(shown)).toBe(spoken)
})

test('lines that are drawn in layers are said once', () => {
  const layer = [
    [0, 2000, 'left'],
    [0, 2000, 'right']
  ]
  expect(textsOf(...layer, ...layer)).toEqual(['left', 'right'])
})

test('a styled line that is drawn again to animate it is said once', () => {
  expect(textsOf([0, 100, '\u200bhello'], [100, 200, 'hel\u200blo'])).toEqual(['hello'])
})

test('a plain line that is repeated while still on screen is said twice', () => {
  expect(textsOf([0, 4000, 'thank you'], [2000, 6000, 'thank you'])).toHaveLength(2)
})
