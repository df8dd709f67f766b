import {
  durationsAgree,
  fillVideoGaps,
  parseInput,
  videoSchema,
  type Video,
  type VideoFacts
} from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { Edit } from '../edit.ts'

/** The rows that a capture with these facts could belong to, going by title and channel. */
export async function namesakesOf(sqlite: Sqlite, facts: VideoFacts): Promise<Video[]> {
  const rows = await selectRows(sqlite, 'videos', 'title = ? AND channel = ?', [
    facts.title,
    facts.channel
  ])
  return rows.filter(({ durationMs }) => {
    const canTellApart = facts.title !== '' || (durationMs !== null && facts.durationMs !== null)
    return canTellApart && durationsAgree(durationMs, facts.durationMs)
  })
}

/** The id of the video with these facts, which is added if the library has none. */
export async function findOrAddVideo(edit: Edit, facts: VideoFacts): Promise<string> {
  const fresh = parseInput(videoSchema, { ...facts, ...edit.newRow() })
  const stored = await findVideo(edit.sqlite, fresh)
  if (!stored) {
    await edit.save('videos', [fresh])
    return fresh.id
  }

  // Only facts that came with the id fill gaps. A bubble's duration may be that of an ad.
  if (fresh.youtubeVideoId) await edit.update('videos', [stored], fillVideoGaps(stored, fresh))
  return stored.id
}

async function findVideo(sqlite: Sqlite, facts: VideoFacts): Promise<Video | undefined> {
  if (facts.youtubeVideoId) {
    const [video] = await selectRows(sqlite, 'videos', 'youtubeVideoId = ?', [facts.youtubeVideoId])
    return video
  }

  const namesakes = likeliest(await namesakesOf(sqlite, facts), facts)
  const linked = namesakes.filter((video) => video.youtubeVideoId !== null)
  // Between two different links, either would be a guess.
  const isOneLink = new Set(linked.map((video) => video.youtubeVideoId)).size === 1
  return isOneLink ? linked[0] : namesakes.find((video) => video.youtubeVideoId === null)
}

/** An unknown length agrees with every other, so it counts only where nothing fits better. */
function likeliest(namesakes: Video[], { durationMs }: VideoFacts): Video[] {
  const alike = namesakes.filter((video) => (video.durationMs === null) === (durationMs === null))
  if (alike.length > 0) return alike

  const firstMs = namesakes[0]?.durationMs ?? null
  const areOneVideo = namesakes.every((video) => durationsAgree(video.durationMs, firstMs))
  return areOneVideo ? namesakes : []
}
