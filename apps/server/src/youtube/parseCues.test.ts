import { expect, test } from 'vitest'
import { parseCues } from './parseCues.ts'
import { wordsInRange } from './wordsInRange.ts'

function wordsOfLines(...lines) {
  const events = lines.map((utf8, index) => ({
    tStartMs: index * 1000,
    dDurationMs: 1000,
    segs: [{ utf8 }]
  }))
  return wordsInRange(parseCues({ events }), { startMs: 0, endMs: 60_000 })
}

test.each([
  ['it&amp;#39;s R&amp;D', "it's R&D"],
  ['<i>so</i> a < b', 'so a < b'],
  ['two\nlines', 'two lines'],
  ['[Music] ♪ hello ♪ [Applause]', 'hello'],
  ['[音楽]こんにちは', 'こんにちは'],
  ['take list[index] from [0, 1]', 'take list[index] from [0, 1]'],
  ['nul\0 and half \ud83d', 'nul and half']
])('the line %j is spoken as %j', (line, spoken) => {
  expect(wordsOfLines(line)).toBe(spoken)
})

test('Japanese lines are joined without a space, and Korean ones with', () => {
  expect(wordsOfLines('波動', '関数', '파동', '함수')).toBe('波動関数 파동 함수')
})

test('an automatic track is cut at the word', () => {
  const events = [
    { tStartMs: 0, dDurationMs: 900_000, id: 1 },
    {
      tStartMs: 0,
      dDurationMs: 6000,
      segs: [{ utf8: 'heat' }, { utf8: ' flows', tOffsetMs: 1000 }]
    },
    { tStartMs: 1990, dDurationMs: 4010, aAppend: 1, segs: [{ utf8: '\n' }] },
    {
      tStartMs: 2000,
      dDurationMs: 6000,
      segs: [{ utf8: 'from' }, { utf8: ' hot', tOffsetMs: 1000 }]
    }
  ]
  expect(wordsInRange(parseCues({ events }), { startMs: 1200, endMs: 3000 })).toBe('flows from')
})

test('a line that is still on screen but already said is left out', () => {
  const events = [
    { tStartMs: 0, dDurationMs: 8000, segs: [{ utf8: 'first' }] },
    { tStartMs: 4000, dDurationMs: 8000, segs: [{ utf8: 'second' }] }
  ]
  expect(wordsInRange(parseCues({ events }), { startMs: 5000, endMs: 9000 })).toBe('second')
})
