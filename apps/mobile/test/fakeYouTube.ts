import { ServiceError } from '@cuepin/core'

export const ENTROPY = {
  youtubeVideoId: 'entropy0001',
  title: 'Entropy',
  channel: 'Open Physics',
  durationMs: 600_000
}

export const failingWith = (code) => () => Promise.reject(new ServiceError(code))
export const hanging = () => new Promise(() => {})

/** A YouTube that finds one match for any search. A test may replace any call. */
export function createFakeYouTube() {
  return {
    search: jest.fn(async ({ title, channel, durationMs }) => [
      { ...ENTROPY, title, channel, durationMs: durationMs ?? 600_000, otherChannelNames: [] }
    ]),
    captions: jest.fn(async () => [
      { startMs: 60_000, text: 'Heat flows.' },
      { startMs: 92_000, text: 'Order fades.' }
    ]),
    facts: jest.fn(async () => ({ ...ENTROPY, uploadedOn: '2024-03-05' }))
  }
}
