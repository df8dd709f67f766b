import type { TranscriptLine } from '@cuepin/core'

// Small answers in the shapes that YouTube's endpoints give.

export const VISITOR_ANSWER = { responseContext: { visitorData: 'a-visitor-named-by-youtube' } }

interface PlayedVideo {
  youtubeVideoId: string
  title: string
  channel: string
  durationMs: number
  uploadedOn: string | null
}

export function playerAnswer(video: PlayedVideo, tracklist?: object): object {
  const publishDate = video.uploadedOn ? `${video.uploadedOn}T22:15:00-08:00` : undefined
  return {
    playabilityStatus: { status: 'OK' },
    videoDetails: {
      videoId: video.youtubeVideoId,
      title: video.title,
      author: video.channel,
      lengthSeconds: String(video.durationMs / 1000)
    },
    microformat: { playerMicroformatRenderer: { publishDate } },
    captions: tracklist && { playerCaptionsTracklistRenderer: tracklist }
  }
}

export function refusedPlayerAnswer(status: string, reason: string, errorScreen?: object): object {
  return { playabilityStatus: { status, reason, errorScreen } }
}

export function captionTrack(youtubeVideoId: string, languageCode: string, kind?: 'asr'): object {
  const query = `v=${youtubeVideoId}&lang=${languageCode}${kind ? `&kind=${kind}` : ''}&fmt=srv3`
  return { baseUrl: `https://www.youtube.com/api/timedtext?${query}`, languageCode, kind }
}

export function timedTextAnswer(lines: TranscriptLine[]): object {
  const events = lines.map(({ startMs, text }) => ({
    tStartMs: startMs,
    dDurationMs: 5000,
    segs: [{ utf8: text }]
  }))
  return { wireMagic: 'pb3', pens: [{}], events }
}

export function videoResult(id: string, title: string, channel: string, length?: string): object {
  return {
    videoRenderer: {
      videoId: id,
      thumbnail: { thumbnails: [] },
      title: { runs: [{ text: title }] },
      ownerText: { runs: [{ text: channel }] },
      ...(length && { lengthText: { simpleText: length } }),
      thumbnailOverlays: []
    }
  }
}

export function searchAnswer(contents: object[]): object {
  const sectionListRenderer = { contents: [{ itemSectionRenderer: { contents } }] }
  const twoColumnSearchResultsRenderer = { primaryContents: { sectionListRenderer } }
  return { estimatedResults: `${contents.length}`, contents: { twoColumnSearchResultsRenderer } }
}
