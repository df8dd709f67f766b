import { range } from 'es-toolkit'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { cutAtSentence, splitIntoChunks, summarizeInChunks } from './longText.ts'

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

test('chunks end at a sentence', () => {
  expect(splitIntoChunks('One here. Two here. Three here.', 25)).toEqual([
    'One here. Two here. ',
    'Three here.'
  ])
})

test('chunks of any text each fit, and together lose nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), (text) => {
      const chunks = splitIntoChunks(text, 20)
      expect(chunks.join('')).toBe(text)
      expect(chunks.filter((chunk) => Buffer.byteLength(chunk) > 20)).toEqual([])
    })
  )
})

const words = range(400)
  .map((index) => `This is sentence ${index}.`)
  .join(' ')

test('a long passage is sent whole, in chunks, and then their summaries are summarized', async () => {
  const sent = []
  await summarizeInChunks(words, 4000, async (chunk) => {
    sent.push(chunk)
    return 'A summary.'
  })

  expect(sent.slice(0, -1).join('')).toBe(words)
  expect(sent.at(-1)).toBe('A summary.\nA summary.\nA summary.')
})

test('a model that never gets shorter fails, and is not asked for ever', async () => {
  await expect(summarizeInChunks(words, 4000, async (chunk) => chunk)).rejects.toMatchObject({
    code: 'model-failed'
  })
})
