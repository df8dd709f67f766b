import { expect, test } from 'vitest'
import { fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'
import { matchingWords } from './matchingWords.ts'

test('the match is shown as it was written', () => {
  const clip = fullClip({ note: noteFromText('Große Crème brûlée') })
  expect(matchingWords(clip, 'creme')).toEqual({
    source: 'Note',
    text: 'Große Crème brûlée'
  })
})

test('a match far into the spoken words comes with the few words before it', () => {
  const clip = fullClip({ spokenWords: { text: `${'and so on '.repeat(50)}until the neap tide` } })
  expect(matchingWords(clip, 'neap')).toEqual({
    source: 'Spoken',
    text: '…so on until the neap tide'
  })
})

test('a word is found inside a Japanese sentence', () => {
  const clip = fullClip({ summary: { text: 'これは量子力学の話です' } })
  expect(matchingWords(clip, '量子')).toMatchObject({
    source: 'Summary',
    text: 'これは量子力学の話です'
  })
})

test('a match in the title alone has no passage', () => {
  expect(matchingWords(fullClip({ note: noteFromText('Revise') }), 'tides')).toBeNull()
})

test('a word that the title lacks is shown before one that it has', () => {
  const clip = fullClip({ note: noteFromText('Moon'), spokenWords: { text: 'Two tides a day' } })
  expect(matchingWords(clip, 'tides moon')).toEqual({ source: 'Note', text: 'Moon' })
})
