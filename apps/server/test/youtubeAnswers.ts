import { createInnertube } from '../src/youtube/innertube.ts'
import { transportThrough } from '../src/youtube/youtubeFetch.ts'
import { serveLocally, type LocalAnswer } from './localHttp.ts'

// Small answers in the shapes that YouTube's endpoints give.

export const VIDEO_ID = 'Lecture0001'

/** The real client, with every request sent to a local server in YouTube's place. */
export async function localYouTube(
  answers: { player?: LocalAnswer; timedtext?: LocalAnswer; search?: LocalAnswer },
  timeoutMs = 30_000
) {
  const local = await serveLocally(
    ({ url }) => answers[url.pathname.split('/').at(-1)] ?? { status: 404 }
  )
  const send = transportThrough(undefined)
  const youtube = await createInnertube(
    (url, init) => send(new URL(url.pathname + url.search, local.url), init),
    timeoutMs
  )
  return { youtube, requests: local.requests }
}

export function captionTrack(languageCode: string, kind?: 'asr') {
  const query = `v=${VIDEO_ID}&lang=${languageCode}${kind ? `&kind=${kind}` : ''}&fmt=srv3`
  return {
    baseUrl: `https://www.youtube.com/api/timedtext?${query}`,
    name: { runs: [{ text: languageCode }] },
    vssId: `${kind ? 'a' : ''}.${languageCode}`,
    languageCode,
    kind,
    isTranslatable: true
  }
}

export function playerAnswer(captionTracks?: object[], tracklist = {}) {
  const captions = captionTracks && {
    playerCaptionsTracklistRenderer: { captionTracks, ...tracklist }
  }
  const videoDetails = {
    videoId: VIDEO_ID,
    title: 'Entropy, part 2',
    author: 'Example Lectures',
    lengthSeconds: '2710',
    thumbnail: { thumbnails: [] }
  }
  return { body: { playabilityStatus: { status: 'OK' }, videoDetails, captions } }
}

export function refusedPlayerAnswer(status: string, reason: string) {
  return { body: { playabilityStatus: { status, reason } } }
}

export function timedTextAnswer(...lines: string[]) {
  const events = lines.map((utf8, index) => ({
    tStartMs: index * 5000,
    dDurationMs: 5000,
    segs: [{ utf8 }]
  }))
  return { body: { wireMagic: 'pb3', pens: [{}], events } }
}

export function videoResult(videoId: string, title: string, channel: string, length?: string) {
  return {
    videoRenderer: {
      videoId,
      thumbnail: { thumbnails: [] },
      title: { runs: [{ text: title }] },
      ownerText: { runs: [{ text: channel }] },
      lengthText: length && { simpleText: length },
      thumbnailOverlays: []
    }
  }
}

export function searchAnswer(...contents: object[]) {
  const sectionListRenderer = { contents: [{ itemSectionRenderer: { contents } }] }
  const twoColumnSearchResultsRenderer = { primaryContents: { sectionListRenderer } }
  return {
    body: { estimatedResults: `${contents.length}`, contents: { twoColumnSearchResultsRenderer } }
  }
}
