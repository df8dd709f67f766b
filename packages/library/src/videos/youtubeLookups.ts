import { NEVER_GIVEN, type VideoMatch } from '@cuepin/core'
import { z } from 'zod'
import { LIST, type Sqlite } from '../database/database.ts'
import type { DeviceValues } from '../deviceValues.ts'
import type { LibraryContext } from '../context.ts'
import { HAS_TRANSCRIPT } from '../transcripts/clipsToFill.ts'

const STATE_KEY = 'youtubeLookups'

const pauseSchema = z.object({
  until: z.number(),
  errorCode: z.string(),
  /** How many look-ups in a row have failed. */
  failures: z.int()
})

const consentSchema = z.enum(['unasked', 'given', 'refused'])

export type LookupPause = z.infer<typeof pauseSchema>

export interface LookupState {
  consent: z.infer<typeof consentSchema>
  pause: LookupPause | null
}

/** What came of asking YouTube for a video's link or, once it has one, for its captions. */
export interface YouTubeLookup {
  tries: number
  /** False while Cuepin may still ask by itself. */
  isDone: boolean
  /** Why the last try failed. */
  errorCode: string | null
  /** What a search found. */
  matches: VideoMatch[] | null
}

const NOT_TRIED: YouTubeLookup = { tries: 0, isDone: false, errorCode: null, matches: null }

/** This device's record of what it has asked YouTube. None of it syncs. */
export interface YouTubeLookups {
  state: () => Promise<LookupState>
  saveState: (fields: Partial<LookupState>) => Promise<void>
  /** Of the videos that wait for a link or a transcript, the one that was clipped last. */
  nextVideoId: () => Promise<string | null>
  /** Whether a search could link this video by itself. */
  mayBeFound: (videoId: string) => Promise<boolean>
  get: (videoId: string) => Promise<YouTubeLookup>
  save: (videoId: string, lookup: YouTubeLookup) => Promise<void>
}

/** Cuepin searches by itself only for a video that it could then link automatically. */
const MAY_BE_FOUND = `(title != '' AND channel != '' AND durationMs IS NOT NULL
  AND origin != 'clip' AND linkUpdatedAt = ${NEVER_GIVEN})`

// A video that has failed goes to the back of the line, where it holds up no other.
const NEXT_VIDEO = `
  SELECT coalesce(youtubeVideoId, videos.id) AS id, (
    SELECT max(createdAt) FROM clips WHERE clips.videoId = videos.id AND deletedAt IS NULL
  ) AS newestClipAt
  FROM videos
  LEFT JOIN youtubeLookups AS lookup ON lookup.videoId = coalesce(youtubeVideoId, videos.id)
  WHERE isDone IS NOT true AND NOT ${HAS_TRANSCRIPT} AND newestClipAt IS NOT NULL
    AND (youtubeVideoId IS NOT NULL OR ${MAY_BE_FOUND})
  ORDER BY tries NULLS FIRST, newestClipAt DESC
  LIMIT 1`

interface LookupRow extends Pick<YouTubeLookup, 'tries' | 'errorCode'> {
  isDone: number
  matches: string
}

/**
 * Forgets that the videos of these transcript sections were looked up. If the change has left one
 * with no transcript, its captions are then fetched again.
 */
export async function forgetFetchedCaptions(sqlite: Sqlite, sectionIds: string[]): Promise<void> {
  await sqlite.query(
    `DELETE FROM youtubeLookups WHERE errorCode IS NULL
       AND videoId IN (SELECT youtubeVideoId FROM transcripts WHERE id IN ${LIST})`,
    [JSON.stringify(sectionIds)]
  )
}

export function createYouTubeLookups(
  context: LibraryContext,
  deviceValues: DeviceValues
): YouTubeLookups {
  const { database } = context

  async function state(): Promise<LookupState> {
    const consent = await deviceValues.get(`${STATE_KEY}.consent`, consentSchema)
    const pause = await deviceValues.get(`${STATE_KEY}.pause`, pauseSchema)
    return { consent: consent ?? 'unasked', pause }
  }

  return {
    state,
    // Each field has a key of its own, so that saving a pause can never undo a refusal.
    saveState: async (fields) => {
      for (const [name, value] of Object.entries(fields)) {
        await deviceValues.set(`${STATE_KEY}.${name}`, value)
      }
      context.announce('lookup')
    },

    nextVideoId: async () => {
      const [next] = await database.read((sqlite) => sqlite.query<{ id: string }>(NEXT_VIDEO))
      return next?.id ?? null
    },

    mayBeFound: async (videoId) => {
      const rows = await database.read((sqlite) =>
        sqlite.query(`SELECT 1 FROM videos WHERE id = ? AND ${MAY_BE_FOUND}`, [videoId])
      )
      return rows.length > 0
    },

    get: async (videoId) => {
      const [row] = await database.read((sqlite) =>
        sqlite.query<LookupRow>(
          'SELECT tries, isDone, errorCode, matches FROM youtubeLookups WHERE videoId = ?',
          [videoId]
        )
      )
      if (!row) return NOT_TRIED
      const matches = JSON.parse(row.matches) as YouTubeLookup['matches']
      return { ...row, isDone: Boolean(row.isDone), matches }
    },

    save: async (videoId, { tries, isDone, errorCode, matches }) => {
      const values = [videoId, tries, Number(isDone), errorCode, JSON.stringify(matches)]
      await database.write((sqlite) =>
        sqlite.query('REPLACE INTO youtubeLookups VALUES (?, ?, ?, ?, ?)', values)
      )
      context.announce('lookup')
    }
  }
}
