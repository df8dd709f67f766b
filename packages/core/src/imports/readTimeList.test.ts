import { describe, expect, test } from 'vitest'
import { clipsIn, KNOTS, SAILS } from '../../test/listedClips.ts'
import { readClipList } from './readClipList.ts'

describe('a list of times', () => {
  test.each([
    '0:00 Rope\n4:30 The bowline',
    '00:00 - Rope\r\n04:30 - The bowline\r\n',
    '0:00: Rope\n4:30 | The bowline',
    '0:00, Rope\n4:30, The bowline',
    '0:00\tRope\n4:30\tThe bowline',
    '1. [0:00] Rope\n2. [4:30] The bowline',
    '⌨️ (0:00:00) Rope\n⌨️ (0:04:30) The bowline',
    '\u200e0:00 — Rope\n\u200e4:30 — The bowline',
    '０：００　Rope\n٤:٣٠ The bowline',
    '0m00s Rope\n4m30s The bowline',
    'Rope 0:00\nThe bowline 4:30',
    '1) Rope (0:00)\n2) The bowline (4:30)',
    '• Rope ..... 0:00\n• The bowline ..... 4:30',
    '0:00\nRope\n4:30\nThe bowline',
    'Rope\n0:00\nThe bowline\n4:30',
    '0:00 Rope 4:30 The bowline',
    'Chapters: (0:00) Rope, (4:30) The bowline',
    '0:00 - Rope / 4:30 - The bowline',
    'Filmed on Friday at 19:30\nRope - 0:00\nThe bowline - 4:30\nSee John 6:19',
    'Rope 0:00, The bowline 4:30',
    '- **0:00** Rope\n- `4:30` The _bowline_',
    '| Time | What |\n| --- | --- |\n| 0:00 | Rope |\n| 4:30 | The bowline |',
    'Live at 7:30 pm\n7:30 PM is when we start\nLength: 12:00\n0:00 Rope\n4:30 The bowline\nSee John 3:16',
    'Timestamps, links and notes\n0:00 Rope\n4:30 The bowline',
    '0:00\u200b Rope\n4:30\u200b - The bowline',
    'Chapters\nRope\n0:00\nThe bowline\n4:30',
    `0:00 Rope\n4:30 The bowline\n\nWatch next: ${SAILS}`
  ])('reads %j', (text) => {
    expect(clipsIn(text)).toEqual(['0:00 Rope', '4:30 The bowline'])
  })

  test.each([
    '1:10-2:05 Coil',
    '1:10 – 2:05: Coil',
    '[1:10 to 2:05] Coil',
    'Coil (1:10~2:05)',
    '1:10  −  2:05  Coil',
    '1:10 2:05 Coil',
    '1:10 bis 2:05 Coil',
    'von 1:10 bis 2:05 Coil',
    '1:10 à 2:05 Coil',
    '1:10 hasta 2:05 Coil',
    'De 1:10 a 2:05 Coil',
    'od 1:10 do 2:05 Coil',
    'с 1:10 до 2:05 Coil',
    '1:10から2:05まで Coil',
    '1:10到2:05 Coil',
    '1\n00:01:10,000 --> 00:02:05,000\nCoil'
  ])('reads the range in %j', (text) => {
    expect(clipsIn(text)).toEqual(['1:10-2:05 Coil'])
  })

  test('tells a verse from the time that is set off after it', () => {
    expect(clipsIn('Hello - 0:00\nMark 4:39 - 12:00\n1999 - 15:00')).toEqual([
      '0:00 Hello',
      '12:00 Mark 4:39',
      '15:00 1999'
    ])
  })

  test('takes times in the middle of lines if they rise from zero', () => {
    expect(clipsIn('Part 1 - 0:00 - Rope\nPart 2 - 4:30 - Sail')).toEqual([
      '0:00 Part 1 Rope',
      '4:30 Part 2 Sail'
    ])
  })

  test('takes times in the middle of lines if each is set off', () => {
    expect(clipsIn('Q1 (0:45) Why?\nQ2 (3:10) How?')).toEqual(['0:45 Q1 Why?', '3:10 Q2 How?'])
  })

  test('takes two times after a link as a start and an end', () => {
    expect(clipsIn(`${KNOTS} 1:00 2:00 Coil`)).toEqual(['knots 1:00-2:00 Coil'])
  })

  test('takes three times after a link as three moments', () => {
    expect(clipsIn(`${KNOTS} 1:00 2:00 3:00`)).toEqual(['knots 1:00', 'knots 2:00', 'knots 3:00'])
  })

  test('takes one time a line when every line has a second one', () => {
    expect(clipsIn('0:00 Shanty (3:45)\n3:45 Ballad (4:10)')).toEqual([
      '0:00 Shanty (3:45)',
      '3:45 Ballad (4:10)'
    ])
  })

  test('takes two times after words as a range in a list from 0:00', () => {
    expect(clipsIn('Shanty 0:00 3:45\nBallad 3:45 7:00')).toEqual([
      '0:00-3:45 Shanty',
      '3:45-7:00 Ballad'
    ])
  })

  test('makes no range of a verse and the time after it', () => {
    expect(clipsIn('John 3:16 5:00\nMark 4:39 12:00')).toEqual([
      '5:00 John 3:16',
      '12:00 Mark 4:39'
    ])
  })

  test.each(['PM interview', 'am Hafen'])('takes a time before %j that fits its list', (note) => {
    expect(clipsIn(`0:00 A\n5:30 ${note}\n9:00 B`)).toEqual(['0:00 A', `5:30 ${note}`, '9:00 B'])
  })

  test('says that a line was left out for its time of day', () => {
    expect(readClipList('0:00 Rope\n7:30 PM each Friday').unreadLines).toEqual([
      { text: '7:30 PM each Friday', reason: expect.stringContaining('a time of day') }
    ])
  })

  test.each(['[14:02, 08/01/2027]', '1/8/27, 14:02 -'])(
    "takes a link's time, and not the chat's %j",
    (sentAt) => {
      const { clips } = readClipList(`${sentAt} Sam: ${SAILS}?t=60`)
      expect(clips).toMatchObject([{ startMs: 60_000 }])
    }
  )

  test('keeps the link above a description that mentions another video', () => {
    expect(clipsIn(`${KNOTS}\nWatch part one: ${SAILS}\n\n1:00 A`)).toEqual(['knots 1:00 A'])
  })

  test('takes minutes past 59', () => {
    expect(clipsIn('75:30 Late')).toEqual(['1:15:30 Late'])
  })

  test.each([
    'Mark 4:39-41, then Acts 27:14',
    '-3 dB here',
    '3:16 explained',
    'a 4:30 mile',
    'do 2:00 of planks',
    'Left - then right',
    '2*3*4 <b>',
    '???'
  ])('keeps the note %j whole', (note) => {
    expect(clipsIn(`1:00 ${note}\n9:00 End`)).toEqual([`1:00 ${note}`, '9:00 End'])
  })

  test('leaves a verse in its note when the line breaks are lost', () => {
    expect(clipsIn('0:00 Hello 2:10 Acts 27:14 read 5:00 Bye')).toEqual([
      '0:00 Hello',
      '2:10 Acts 27:14 read',
      '5:00 Bye'
    ])
  })

  test('gives each time the nearest link above it', () => {
    expect(clipsIn(`${KNOTS}\n1:00 A\n\nPart two: ${SAILS}\n2:00 B`)).toEqual([
      'knots 1:00 A',
      'sails 2:00 B'
    ])
  })

  test.each([
    `See also ${SAILS}`,
    `\nRelated: ${SAILS}\n`,
    `(cf. ${SAILS})`,
    `- See [the sequel](${SAILS})`,
    `Siehe auch ${SAILS}`
  ])('keeps its video past the line %j', (aside) => {
    expect(clipsIn(`${KNOTS}\n- 1:00 A\n${aside}\n- 2:00 B`)).toEqual([
      'knots 1:00 A',
      'knots 2:00 B'
    ])
  })

  test('gives times that start over to the video that it refers to', () => {
    expect(clipsIn(`${KNOTS}\n5:00 A\nSee also ${SAILS}\n0:30 B`)).toEqual([
      'knots 5:00 A',
      'sails 0:30 B'
    ])
  })

  test('takes the only link also from below', () => {
    expect(clipsIn(`1:00 A\n${KNOTS}`)).toEqual(['knots 1:00 A'])
  })

  test('makes no clip of the time in a link that heads it', () => {
    expect(clipsIn(`${KNOTS}&t=99s\n\n1:00 A`)).toEqual(['knots 1:00 A'])
  })

  test('leaves a link to another video in its note', () => {
    expect(clipsIn(`${KNOTS}\n1:00 A\n2:00 See ${SAILS}`)).toEqual([
      'knots 1:00 A',
      `knots 2:00 See ${SAILS}`
    ])
  })

  test('takes a link on every line as the video of that line', () => {
    expect(clipsIn(`1:00 A ${KNOTS}\n${SAILS} 2:00 B`)).toEqual(['knots 1:00 A', 'sails 2:00 B'])
  })

  test('reads what Share writes', () => {
    const text = `Knots – Harbour School – 1:10–2:05 – ${SAILS}?t=70\nMy note`
    expect(readClipList(text).clips).toMatchObject([
      {
        startMs: 70_000,
        endMs: 125_000,
        note: 'My note',
        title: 'Knots',
        channel: 'Harbour School'
      }
    ])
  })

  test('gives the lines that it could not read, each with the reason', () => {
    expect(readClipList('Chapters\n\n0:00 Rope\n3:00-2:00 Back').unreadLines).toEqual([
      { text: 'Chapters', reason: 'It has no time' },
      { text: '3:00-2:00 Back', reason: 'It ends before it starts' }
    ])
  })
})
