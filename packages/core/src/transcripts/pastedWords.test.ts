import { expect, test } from 'vitest'
import { readPastedWords } from './pastedWords.ts'
import { readTranscript } from './readTranscript.ts'

const clip = { startMs: 60_000, endMs: 90_000 }
const read = async (text) => readPastedWords(text, await readTranscript(text), clip)

test.each([
  ['1:00\nwatch the dough\n1:04\nnot the clock', 'watch the dough not the clock'],
  ['1:041 minute, 4 secondsnot the clock', 'not the clock'],
  ['the dough\n1:041 minute, 4 secondsnot the clock', 'the dough not the clock'],
  ['1\n00:01:00,000 --> 00:01:04,000\nwatch the dough', 'watch the dough']
])('the clip’s own lines %j lose their times', async (pasted, words) => {
  expect(await read(pasted)).toEqual({ words })
})

test.each([
  'We meet at 10:30\nor later.\n\n[Laughs] Bring notes.',
  '10:30 is when we meet',
  '9:30 doors open\n10:15 the talk starts',
  'The plan is:\n9:00 breakfast\n12:30 lunch'
])('the typed words %j stay as they are', async (words) => {
  expect(await read(words)).toEqual({ words })
})

test('lines that cover much more than the clip are a transcript', async () => {
  const { transcript } = await read('0:00 mix\n1:04 wait\n9:00 bake')
  expect(transcript).toHaveLength(3)
})
