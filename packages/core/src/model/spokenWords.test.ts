import { expect, test } from 'vitest'
import { withoutTranscriptTimes } from './spokenWords.ts'

test.each([
  ['0:07\nwatch the dough\n0:11\nnot the clock', 'watch the dough not the clock'],
  ['59:58\r\nwatch the dough\r\n1:00:02\r\nnot the clock\r\n', 'watch the dough not the clock'],
  ['We meet at 10:30\nor later.\n\nBring notes.', 'We meet at 10:30\nor later.\n\nBring notes.']
])('pasted %j is kept as %j', (pasted, kept) => {
  expect(withoutTranscriptTimes(pasted)).toBe(kept)
})
