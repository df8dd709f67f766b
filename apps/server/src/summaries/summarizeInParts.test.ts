import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { summarizeInParts } from './summarizeInParts.ts'

const words = range(400)
  .map((index) => `This is sentence ${index}.`)
  .join(' ')

test('a long passage is sent whole, in parts, and then their summaries are summarized', async () => {
  const sent = []
  await summarizeInParts(words, 4000, async (part) => {
    sent.push(part)
    return 'A summary.'
  })

  expect(sent.slice(0, -1).join('')).toBe(words)
  expect(sent.at(-1)).toBe('A summary.\nA summary.\nA summary.')
})

test('a model that never gets shorter fails, and is not asked for ever', async () => {
  await expect(summarizeInParts(words, 4000, async (part) => part)).rejects.toMatchObject({
    code: 'model-failed'
  })
})
