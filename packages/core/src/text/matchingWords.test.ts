import { expect, test } from 'vitest'
import { fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'
import { matchingWords } from './matchingWords.ts'

test('the match is shown as it was written', () => {
  const clip = fullClip({ note: noteFromText('Große Crème brûlée') })
  expect(matchingWords(clip, 'creme')).toEqual({
    source: 'Note',
    before: 'Große ',
    match: 'Crème',
    after: ' brûlée'
  })
})

test('a match far into the spoken words comes with the few words before it', () => {
  const clip = fullClip({ spokenWords: { text: `${'and so on '.repeat(50)}until the neap tide` } })
  expect(matchingWords(clip, 'neap')).toEqual({
    source: 'Spoken',
    before: '…so on until the ',
    match: 'neap',
    after: ' tide'
  })
})

test('a word is found inside a Japanese sentence', () => {
  const clip = fullClip({ summary: { text: 'これは量子力学の話です' } })
  expect(matchingWords(clip, '量子')).toMatchObject({
    source: 'Summary',
    before: 'これは',
    match: '量子'
  })
})

test('the start of a word is preferred to the middle of another', () => {
  const clip = fullClip({ note: noteFromText('She said AI') })
  expect(matchingWords(clip, 'ai')).toMatchObject({ before: 'She said ', match: 'AI' })
})

test('a match in the title alone has no passage', () => {
  expect(matchingWords(fullClip({ note: noteFromText('Revise') }), 'tides')).toBeNull()
})
