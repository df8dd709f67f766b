import { describe, expect, test } from 'vitest'
import { formatExactTime } from '../time/formatTime.ts'
import { readTranscript } from './readTranscript.ts'

async function read(...rows) {
  const lines = await readTranscript(rows.join('\n'))
  return lines.map(({ startMs, text }) => `${formatExactTime(startMs)} ${text}`)
}

describe('a copied transcript', () => {
  test('gives each line with its start', async () => {
    expect(await readTranscript('0:03\nfold the paper\n1:02:03\nand let it dry')).toEqual([
      { startMs: 3000, text: 'fold the paper' },
      { startMs: 3_723_000, text: 'and let it dry' }
    ])
  })

  test.each([
    '1:04\tfold it',
    '1:04 fold it',
    '[01:04] fold it',
    '(1:04) fold it',
    '00:01:04.000 fold it',
    '1:04 - fold it',
    '1:04 - 1:09 fold it',
    '[01:04.000 --> 01:09.000]  fold it',
    '0:01:04.000,0:01:09.000\nfold it',
    '[1:04](https://youtu.be/Origami0001?t=64) fold it',
    '\ufeff  1:04\r\n\r\n  fold it  ',
    '١:٠٤\nfold it'
  ])('may write a line as %j', async (line) => {
    expect(await read(line)).toEqual(['1:04 fold it'])
  })

  test.each([
    ['0:000 secondsfold it', '0:00 fold it'],
    ['1:041 minute, 4 secondsfold it', '1:04 fold it'],
    ['3:003 minutesfold it', '3:00 fold it'],
    ['1:00:051 hour, 5 secondsfold it', '1:00:05 fold it'],
    ['0:011 secondsmooth it', '0:01 smooth it'],
    ['0:099 seconds45 degrees', '0:09 45 degrees'],
    ['0:09\n9 seconds\nfold it', '0:09 fold it'],
    ['1:061 minuto y 6 segundosfold it', '1:06 fold it'],
    ['2:012 Minuten, 1 Sekundenow fold', '2:01 now fold'],
    ['1:041\u00a0minute et 4\u00a0secondesfold it', '1:04 fold it'],
    ['1:051 минута 5 секунда теперь', '1:05 а теперь'],
    ['1:041 分 4 秒紙を折る', '1:04 紙を折る'],
    ['1:041分钟4秒钟折纸', '1:04 折纸'],
    ['1:041분 4초접어요', '1:04 접어요'],
    ['1:04دقيقة و4 ثوانٍاطو الورقة', '1:04 اطو الورقة']
  ])('loses the spoken label of %j', async (pasted, line) => {
    expect(await read(pasted)).toEqual([line])
  })

  test('keeps a length of time that is not the line’s own', async () => {
    expect(await read('0:044 secondswait', '0:0930 seconds is enough')).toEqual([
      '0:04 wait',
      '0:09 30 seconds is enough'
    ])
  })

  test('loses its chapter headings', async () => {
    expect(
      await read(
        'Kapitel 1: Papier',
        '0:033 Sekundenfold it',
        'Kapitel 2: Leim',
        '0:088 Sekundenglue it'
      )
    ).toEqual(['0:03 fold it', '0:08 glue it'])
  })

  test('keeps the second row of a wrapped line', async () => {
    expect(await read('0:03', 'fold the paper', 'in half')).toEqual(['0:03 fold the paper in half'])
  })

  test('keeps speech that starts with a time of day', async () => {
    expect(await read('0:03', '10:30 is when we open')).toEqual(['0:03 10:30 is when we open'])
  })

  test('joins lines that start in the same second', async () => {
    expect(await read('0:03 yes', '0:03 fold it')).toEqual(['0:03 yes fold it'])
  })

  test('is put in spoken order', async () => {
    expect(await read('0:09 glue it', '0:03 fold it')).toEqual(['0:03 fold it', '0:09 glue it'])
  })
})

describe('a subtitle file', () => {
  test('in SRT loses its counters and formatting', async () => {
    const srt =
      '1\r\n00:00:01,250 --> 00:00:03,000\r\n{\\an8}<i>Count</i> to\r\n3\r\n\r\n' +
      '2\r\n00:00:03,000 --> 00:00:05,000\r\nThen let go.\r\n'
    expect(await read(srt)).toEqual(['0:01.25 Count to 3', '0:03 Then let go.'])
  })

  test('in VTT loses its cue names, voices and comments', async () => {
    const vtt = [
      'WEBVTT',
      'first\n00:02.000 --> 00:04.000 line:0\n<v Ana>Salt &amp; water.</v>',
      'NOTE check this\nwith Ana',
      'second\n01:05.500 --> 01:08.000\nStir.'
    ]
    expect(await read(vtt.join('\n\n'))).toEqual(['0:02 Salt & water.', '1:05.5 Stir.'])
  })

  test('that rolls its lines up gives each once', async () => {
    const vtt = [
      'WEBVTT\nKind: captions',
      '00:00:00.500 --> 00:00:01.990\n \nwarm<00:00:01.000><c> the</c><00:00:01.500><c> pan</c>',
      '00:00:01.990 --> 00:00:02.000\nwarm the pan\n ',
      '00:00:02.000 --> 00:00:04.000\nwarm the pan\nadd<00:00:03.000><c> oil</c>'
    ]
    expect(await read(vtt.join('\n\n'))).toEqual(['0:00.5 warm the pan', '0:02 add oil'])
  })

  test('keeps a line that is really said twice', async () => {
    const srt = '1\n00:00:01,000 --> 00:00:02,000\nNo.\n\n2\n00:00:02,000 --> 00:00:03,000\nNo.'
    expect(await read(srt)).toEqual(['0:01 No.', '0:02 No.'])
  })
})

test('text with no times gives no lines', async () => {
  expect(await read('We meet at 10:30', 'or later.')).toEqual([])
})

test('a text past the limit is refused with the limit', async () => {
  await expect(readTranscript('a'.repeat(20_000_001))).rejects.toThrow(
    'at most 1,500,000 characters'
  )
})
