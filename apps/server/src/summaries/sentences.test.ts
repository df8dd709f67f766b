import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { cutAtSentence, splitIntoParts } from './sentences.ts'

test.each([
  ['It fits.', 8, 'It fits.'],
  ['One here. Two here. Three here.', 25, 'One here. Two here.'],
  ['One here. Two here. Three here.', 19, 'One here. Two here.'],
  ['Short. Pi is 3.14159 or so.', 18, 'Short.'],
  ['電子は波です。観測すると変わります。', 12, '電子は波です。'],
  ['no full stop anywhere in this', 15, 'no full stop'],
  ['👩‍👩‍👧👩‍👩‍👧👩‍👩‍👧', 2, '👩‍👩‍👧👩‍👩‍👧']
])('%j cut to %i characters is %j', (text, most, cut) => {
  expect(cutAtSentence(text, most)).toBe(cut)
})

test('parts end at a sentence', () => {
  expect(splitIntoParts('One here. Two here. Three here.', 25)).toEqual([
    'One here. Two here. ',
    'Three here.'
  ])
})

test('parts of any text each fit, and together lose nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), (text) => {
      const parts = splitIntoParts(text, 20)
      expect(parts.join('')).toBe(text)
      expect(parts.filter((part) => Buffer.byteLength(part) > 20)).toEqual([])
    })
  )
})
