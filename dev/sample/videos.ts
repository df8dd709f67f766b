import type { TranscriptLine, VideoFacts } from '@cuepin/core'

/** A made-up video. Its id is not on YouTube. */
export interface SampleVideo extends VideoFacts {
  youtubeVideoId: string
  durationMs: number
  /** What is said, over and over, for the length of the video. Empty if it has no captions. */
  script: string[]
}

const LINE_MS = 7000

export const sampleVideos = {
  entropy: {
    youtubeVideoId: 'Sample00001',
    title: 'Entropy and the arrow of time | Thermodynamics, lecture 7',
    channel: 'Open Physics Course',
    durationMs: 2_710_000,
    uploadedOn: '2024-03-05',
    script: [
      'Entropy counts the ways to arrange a system that look the same from outside.',
      'There are vastly more mixed arrangements than sorted ones.',
      'So a gas spreads through the room without any force pushing it.',
      'The second law is a statement about odds, not about forces.',
      'Run the film backwards and no collision breaks a law of mechanics.',
      'What picks the direction of time is how orderly the start was.',
      'A refrigerator lowers entropy inside by raising it more in the kitchen.'
    ]
  },
  sampling: {
    youtubeVideoId: 'Sample00002',
    title:
      'Why a bigger sample will not fix your survey: selection bias, non-response and what to do about both',
    channel: 'Research Methods Workshop',
    durationMs: 11_040_000,
    uploadedOn: '2025-09-18',
    script: [
      'A larger sample shrinks the noise and leaves the bias where it was.',
      'Ask who could never have received your questionnaire.',
      'Then ask who received it and chose not to answer.',
      'Weighting helps only with the differences that you measured.',
      'Report the response rate beside every estimate.'
    ]
  },
  cutting: {
    youtubeVideoId: 'Sample00003',
    title: 'J-cuts, L-cuts and when to hold the shot',
    channel: 'The Edit Bench',
    durationMs: 1_094_000,
    uploadedOn: '2026-05-30',
    script: [
      'Let the sound of the next scene arrive before its picture.',
      'The ear pulls the viewer across the cut.',
      'In a conversation, the listener is often the better shot.',
      'Cut on a movement and nobody sees the join.',
      'If the face is still changing, hold.'
    ]
  },
  quantum: {
    youtubeVideoId: 'Sample00004',
    title: '量子力学入門 第3回：重ね合わせと観測',
    channel: 'やさしい物理の教室',
    durationMs: 1_865_000,
    uploadedOn: '2025-01-22',
    script: [
      '電子は二つの道を同時に通るように振る舞います。',
      'どちらを通ったかを観測すると、干渉縞は消えます。',
      '確率は波動関数の大きさの二乗で決まります。'
    ]
  },
  algebra: {
    youtubeVideoId: 'Sample00005',
    title: 'مقدمة في الجبر الخطي: المتجهات الذاتية',
    channel: 'دروس الرياضيات المفتوحة',
    durationMs: 2_240_000,
    uploadedOn: null,
    script: []
  },
  sourdough: {
    youtubeVideoId: 'Sample00006',
    title: 'How to tell when sourdough has risen enough',
    channel: 'Crème & Crumb',
    durationMs: 968_000,
    uploadedOn: '2026-02-11',
    script: [
      'Watch the dough, not the clock.',
      'It should grow by about half and wobble when you shake the bowl.',
      'Press it, and the dent should fill back slowly.',
      'In a cold kitchen this can take twice as long.'
    ]
  }
} satisfies Record<string, SampleVideo>

export function captionsOf({ script, durationMs }: SampleVideo): TranscriptLine[] {
  if (script.length === 0) return []
  return Array.from({ length: Math.ceil(durationMs / LINE_MS) }, (_, index) => ({
    startMs: index * LINE_MS,
    text: script[index % script.length] ?? ''
  }))
}
