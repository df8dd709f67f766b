import { range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { clipsIn, KNOTS, SAILS } from '../../test/listedClips.ts'
import { readClipList } from './readClipList.ts'

describe('a spreadsheet', () => {
  test.each([
    ['commas', `url,start,end,note\n${KNOTS},8.5,20,Over\n${SAILS},2:07,2:19,"Up, then down"`],
    [
      'semicolons and decimal commas',
      `URL;START;END;NOTE\r\n${KNOTS};8,5;20;Over\r\n${SAILS};2:07;2:19;Up, then down\r\n`
    ],
    [
      'tabs, in another order',
      `Comment\tTo\tFrom\tVideo\nOver\t20\t8.5\t${KNOTS}\nUp, then down\t139\t127\t${SAILS}`
    ],
    [
      'a title and empty rows',
      `\ufeffMy clips 2026,,,\n,,,\nLink,Start time,End time,Label\n\n${KNOTS},8.5,20,Over\n,,,\n${SAILS},127,139,"Up, then down"`
    ],
    ['no header', `${KNOTS},8.5,20,Over\n${SAILS},2:07,2:19,"Up, then down"`],
    ['row numbers and no header', `1,Over,${KNOTS},8.5,20\n2,"Up, then down",${SAILS},2:07,2:19`],
    [
      'headings in another language',
      `Enlace;Inicio;Fin;Apunte\n${KNOTS};8,5;20;Over\n${SAILS};2:07;2:19;Up, then down`
    ],
    [
      'bare ids and durations',
      'videoId,startSeconds,duration,what\nKnots_00-01,8.5,11.5,Over\nSails_00-02,127,12,"Up, then down"'
    ],
    [
      'milliseconds in thousands',
      `link;start_ms;end_ms;title\n${KNOTS};8.500;20.000;Over\n${SAILS};127.000;139.000;Up, then down`
    ],
    [
      'spaces and no quotation marks',
      `link, time, note\n${KNOTS}, 0:08.5-0:20, Over\n${SAILS}, 2:07 - 2:19, Up, then down`
    ]
  ])('reads the same with %s', (_, text) => {
    expect(clipsIn(text)).toEqual(['knots 0:08.5-0:20 Over', 'sails 2:07-2:19 Up, then down'])
  })

  test.each(['Durée', 'Dauer', 'Duración'])(
    'does not take a column headed %s for the end',
    (word) => {
      const text = `URL;Début;${word};Note\n${KNOTS};0:08;0:12;Over`
      expect(clipsIn(text)).toEqual(['knots 0:08-0:20 Over'])
    }
  )

  test.each(['8.5,"2,300",Over', '8,5;2.300;Over', '8.5E+00,2300,Over'])(
    'tells thousands from fractions in %j',
    (text) => {
      expect(clipsIn(text)).toEqual(['0:08.5-38:20 Over'])
    }
  )

  test.each(['Video;Anfang;Ende;Notiz', 'URL;Inicio;Fin;Descripción'])(
    'finds the times under the partly known header %j',
    (header) => {
      expect(clipsIn(`${header}\n${KNOTS};1:00;1:30;Over`)).toEqual(['knots 1:00-1:30 Over'])
    }
  )

  test('reads a range that is written with a word', () => {
    expect(clipsIn(`link,time,note\n${KNOTS},1:20 bis 2:00,Over`)).toEqual(['knots 1:20-2:00 Over'])
  })

  test("takes a link's time where there is no start", () => {
    expect(clipsIn(`link,note\n${KNOTS}&t=1m5s,Over`)).toEqual(['knots 1:05 Over'])
  })

  test("has the video's title and channel", () => {
    const { clips } = readClipList(`Title,Channel,Link,Start\nKnots,Harbour School,${KNOTS},5`)
    expect(clips).toMatchObject([{ title: 'Knots', channel: 'Harbour School', note: '' }])
  })

  test('takes no link from another column when it has one for links', () => {
    expect(clipsIn(`Link,Start,Note,Summary\n,5,Over,${KNOTS}`)).toEqual(['0:05 Over'])
  })

  test("keeps Windows' line ends out of a note", () => {
    expect(clipsIn('5,10,"Over\r\nunder"\r\n20,30,"Up"\r\n')).toEqual([
      '0:05-0:10 Over\nunder',
      '0:20-0:30 Up'
    ])
  })

  test('loses no row of a long sheet', () => {
    const rows = range(1000).map((second) => `${second},${second + 5},"Line\n${second}"\n`)
    expect(readClipList(rows.join('')).clips.map(({ startMs }) => startMs / 1000)).toEqual(
      range(1000)
    )
  })

  test('sets a bad row aside with the reason', () => {
    const text = `link,start\n${KNOTS},5\n${KNOTS},1:75\nhttps://example.org/a.mp4,5`
    expect(readClipList(text).unreadLines.map(({ reason }) => reason)).toEqual([
      'Seconds go up to 59',
      'Its link is not to a YouTube video'
    ])
  })

  test.each([
    [
      `link,start,end\n${KNOTS},02:07:00,02:19:00`,
      /may have turned minutes and seconds into hours/
    ],
    [`link,start,end\n${KNOTS},1.30,2.15`, /1\.30 could be seconds or 1:30/],
    [`link,start,note\n${KNOTS},5,"Open\n${KNOTS},9,Next`, /quotation mark in row 2/],
    ['start;end\n2.300;2.400', /could be thousands of seconds/],
    ['link,start\nhttps://example.org/a.mp4,5', /not to YouTube/]
  ])('refuses %j with the cause', (text, cause) => {
    expect(() => readClipList(text)).toThrow(cause)
  })

  test.each([
    ['a start', `link,start\n${KNOTS},0.000925926`],
    ['a range with no header', '0.000925926,0.001388889,Over'],
    ['decimal commas', `link;start;end\n${KNOTS};0,055555556;0,083333333`],
    ['an exponent', `link,start\n${KNOTS},9.26E-04`],
    ['a rounded one', `link,start\n${KNOTS},0.001`],
    ['only a duration', `link,start,duration\n${KNOTS},1:20,0.000462963`],
    ['one far down', `link,start\n${`${KNOTS},1:20\n`.repeat(50)}${KNOTS},0.000925926`]
  ])('refuses times that are fractions of a day: %s', (_, text) => {
    expect(() => readClipList(text)).toThrow('a fraction of a day')
  })

  test('takes a small fraction in the unit that its heading names', () => {
    expect(clipsIn(`link,start (minutes)\n${KNOTS},0.333333`)).toEqual(['knots 0:20'])
  })
})

describe("LosslessCut's file", () => {
  test.each([
    ',48.25,Cast off\n300.04,,Bell\n',
    'Start,End,Name\n0,48.25,Cast off\n300.04,,Bell\n',
    ';48,25;Cast off\n300,04;;Bell'
  ])('reads %j', (text) => {
    expect(clipsIn(text)).toEqual(['0:00-0:48.25 Cast off', '5:00.04 Bell'])
  })

  test('can start at the second frame', () => {
    expect(clipsIn('0.041667,14.2,Titles')).toEqual(['0:00.042-0:14.2 Titles'])
  })

  test('can hold only markers', () => {
    expect(clipsIn('95.5,,Bell\n120,,Horn')).toEqual(['1:35.5 Bell', '2:00 Horn'])
  })

  test('can be one segment from the start', () => {
    expect(clipsIn(',14.2,Titles', 'cuts.csv')).toEqual(['0:00-0:14.2 Titles'])
  })

  test('keeps its labels when a row has none', () => {
    expect(clipsIn('5,10\n20,30,Horn')).toEqual(['0:05-0:10', '0:20-0:30 Horn'])
  })
})
