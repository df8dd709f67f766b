import { describe, expect, test } from 'vitest'
import { DEFAULT_SETTINGS } from '../model/settings.ts'
import { editRow, fillInRow, mergeRows, withPartTimes } from './parts.ts'

const values = { id: 'clip', startMs: 0, endMs: 9000, note: 'First', boardId: null }
const stored = withPartTimes('clips', { ...values, updatedAt: 10 })

describe('an edit', () => {
  test('moves only the times of the parts that it changes', () => {
    expect(editRow('clips', stored, { endMs: 5000, note: 'First' }, 20)).toEqual({
      ...stored,
      endMs: 5000,
      rangeUpdatedAt: 20,
      updatedAt: 20
    })
  })

  test('is later than the row, though the clock is behind', () => {
    expect(editRow('clips', stored, { endMs: 5000 }, 3).rangeUpdatedAt).toBe(11)
  })

  test("does not give the other parts the time of a newer version's part", () => {
    const pulled = { ...stored, updatedAt: 15 }
    expect(editRow('clips', pulled, { note: 'Second' }, 20).rangeUpdatedAt).toBe(10)
  })

  test('is none if it changes nothing', () => {
    expect(editRow('clips', stored, { endMs: 9000 }, 20)).toBeNull()
  })

  test('leaves the time 0 on settings that nobody has given', () => {
    expect(editRow('settings', DEFAULT_SETTINGS, { preRollSec: 9 }, 20)).toMatchObject({
      preRollUpdatedAt: 20,
      defaultLengthUpdatedAt: 0
    })
  })
})

describe('filling in', () => {
  test('gives a value that nobody has given the time 1', () => {
    expect(fillInRow('settings', DEFAULT_SETTINGS, { preRollSec: 9 })).toMatchObject({
      preRollSec: 9,
      preRollUpdatedAt: 1
    })
  })

  test('leaves a value that a person cleared', () => {
    const cleared = editRow('clips', stored, { note: '' }, 20)
    expect(fillInRow('clips', cleared, { note: 'Filled in' })).toBeNull()
  })
})

describe('a merge', () => {
  const trimmed = editRow('clips', stored, { endMs: 5000 }, 20)

  test('takes the later version of each part, whichever row arrives first', () => {
    const filed = editRow('clips', stored, { boardId: 'board' }, 30)
    const both = { ...filed, endMs: 5000, rangeUpdatedAt: 20 }
    expect(mergeRows('clips', trimmed, filed)).toEqual(both)
    expect(mergeRows('clips', filed, trimmed)).toEqual(both)
  })

  test("never mixes one range's start with another's end", () => {
    const moved = editRow('clips', stored, { startMs: 8000 }, 30)
    expect(mergeRows('clips', trimmed, moved)).toMatchObject({ startMs: 8000, endMs: 9000 })
  })

  test('keeps the stored part on a tie', () => {
    const tied = editRow('clips', stored, { endMs: 7000 }, 20)
    expect(mergeRows('clips', trimmed, tied)).toEqual(trimmed)
  })

  const words = (source, text, updatedAt) => ({ source, text, updatedAt })

  test.each([
    ['pasted text', 'later captions', words('pasted', 'Heard', 1), words('captions', 'Fetched', 2)],
    ['later captions', 'cleared text', words('captions', 'Fetched', 2), words('pasted', '', 1)],
    ['a later clearing', 'captions', words('pasted', '', 2), words('captions', 'Fetched', 1)]
  ])('keeps %s against %s, whichever arrives first', (_winner, _loser, winner, loser) => {
    expect(mergeRows('spokenWords', winner, loser)).toEqual(winner)
    expect(mergeRows('spokenWords', loser, winner)).toEqual(winner)
  })

  test('takes a finished summary in place of a later one that has no text', () => {
    const finished = { text: 'On tides', updatedAt: 1 }
    expect(mergeRows('summaries', { text: null, updatedAt: 2 }, finished)).toEqual(finished)
  })
})

describe('from a client that knows only `updatedAt`', () => {
  const merge = (sent, row = stored) => mergeRows('clips', row, withPartTimes('clips', sent, row))
  const trimmed = { ...stored, endMs: 5000, rangeUpdatedAt: 20, updatedAt: 20 }

  test('the parts that differ get that time', () => {
    expect(merge({ ...values, endMs: 5000, updatedAt: 20 })).toEqual(trimmed)
  })

  test('they get it too if it sends back the times that it pulled', () => {
    expect(merge({ ...stored, endMs: 5000, updatedAt: 20 })).toEqual(trimmed)
  })

  test('an old note that has its own time does not undo a newer one', () => {
    const rewritten = editRow('clips', stored, { note: 'Second' }, 15)
    const sent = { ...values, endMs: 5000, noteUpdatedAt: 10, updatedAt: 20 }
    expect(merge(sent, rewritten)).toMatchObject({ note: 'Second', endMs: 5000 })
  })

  test('a later time with nothing changed says that the row is wanted', () => {
    expect(merge({ ...values, updatedAt: 20 })).toEqual({
      ...stored,
      keptUpdatedAt: 20,
      updatedAt: 20
    })
  })
})
