import { expect, test } from 'vitest'
import { findLines } from './findLines.ts'

const find = (texts, search) =>
  findLines(
    texts.map((text, index) => ({ startMs: index * 1000, text })),
    search
  )

test('each line that holds the words is found, as people type them', async () => {
  expect(await find(['We don’t know', 'the Moon', 'I DON’T either'], 'dont')).toEqual([0, 2])
})

test('a phrase that a line break cuts is found at its first line', async () => {
  expect(await find(['so', 'this is the second', 'law of motion'], 'second law')).toEqual([1])
})

test('a Japanese word that a line break cuts is found', async () => {
  expect(await find(['これは量', '子の話です'], '量子')).toEqual([0])
})

test('a blank search finds nothing', async () => {
  expect(await find(['Anything'], ' ')).toEqual([])
})
