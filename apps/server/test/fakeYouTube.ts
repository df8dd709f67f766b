import { UNKNOWN_VIDEO, type YouTube } from '@cuepin/core'

/** One word for each ten seconds of a minute. */
export const COUNTING = ['zero', 'ten', 'twenty', 'thirty', 'forty', 'fifty'].map(
  (text, index) => ({
    startMs: index * 10_000,
    text
  })
)

export interface FakeYouTube extends YouTube {
  /** The video of each request for captions so far. */
  fetched: string[]
  /** Replace it to give other captions, to throw or to wait. */
  answer: YouTube['captions']
}

export function createFakeYouTube(): FakeYouTube {
  const fake: FakeYouTube = {
    fetched: [],
    answer: async () => COUNTING,
    captions: (youtubeVideoId) => {
      fake.fetched.push(youtubeVideoId)
      return fake.answer(youtubeVideoId)
    },
    facts: async () => ({
      ...UNKNOWN_VIDEO,
      title: 'Counting',
      durationMs: 600_000,
      uploadedOn: '2024-03-05'
    }),
    search: async () => []
  }
  return fake
}
