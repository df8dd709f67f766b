// Cuepin links a capture by itself only where exactly one YouTube video, known or just found, has
// its title, channel and length, and never where a person has given or removed a link.
import { NEVER_GIVEN, type Row, type VideoFacts } from '@cuepin/core'
import { compact, uniq } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import type { LibraryContext } from '../context.ts'
import { HAS_CLIPS, HAS_KNOWN_NAMES_AND_LENGTH } from './conditions.ts'
import { selectSameVideo } from './sameVideo.ts'

interface CertainLink {
  row: Row<'videos'>
  youtubeVideoId: string
}

const FITS_A_KNOWN_VIDEO = `youtubeVideoId IS NULL
  AND EXISTS (SELECT 1 FROM youtubeVideos AS known WHERE ${HAS_KNOWN_NAMES_AND_LENGTH})`

export function mayLinkAutomatically({ origin, linkUpdatedAt }: Row<'videos'>): boolean {
  return origin !== 'clip' && linkUpdatedAt === NEVER_GIVEN
}

/** Whether `linkCapturesOf` would give any clip a link. */
export async function wouldLinkClips(sqlite: Sqlite, facts: VideoFacts): Promise<boolean> {
  const rows = await selectSameVideo(sqlite, 'videos', facts, HAS_CLIPS)
  const links = await certainLinks(sqlite, rows, facts.youtubeVideoId)
  return links.length > 0
}

/** Links the captures that have these facts. If the facts name a YouTube video, it counts as found. */
export async function linkCapturesOf(tx: EditTransaction, facts: VideoFacts): Promise<void> {
  const rows = await selectSameVideo(tx.sqlite, 'videos', facts)
  await fillInLinks(tx, await certainLinks(tx.sqlite, rows, facts.youtubeVideoId))
}

/** For a search result, whose names the search has already compared with the capture's. */
export async function linkToFound(
  tx: EditTransaction,
  rowId: string,
  foundId: string
): Promise<void> {
  const rows = await selectRows(tx.sqlite, 'videos', 'id = ?', [rowId])
  await fillInLinks(tx, await certainLinks(tx.sqlite, rows, foundId))
}

/** A pull can bring a capture and the facts that fit it together for the first time. */
export async function linkAfterPull(context: LibraryContext): Promise<void> {
  const findLinks = async (sqlite: Sqlite): Promise<CertainLink[]> =>
    certainLinks(sqlite, await selectRows(sqlite, 'videos', FITS_A_KNOWN_VIDEO), null)

  // Every edit starts another sync, so none is begun for nothing.
  if ((await context.database.read(findLinks)).length === 0) return
  await context.edit(async (tx) => fillInLinks(tx, await findLinks(tx.sqlite)))
}

async function certainLinks(
  sqlite: Sqlite,
  rows: Row<'videos'>[],
  foundId: string | null
): Promise<CertainLink[]> {
  const links: CertainLink[] = []
  for (const row of rows) {
    // A daily stream keeps its title, so without a length a link would be a guess.
    if (!mayLinkAutomatically(row) || row.durationMs === null) continue
    const known = await selectSameVideo(sqlite, 'youtubeVideos', row)
    const knownIds = known.map((video) => video.youtubeVideoId)
    const [youtubeVideoId, another] = uniq(compact([foundId, ...knownIds]))
    if (youtubeVideoId && !another) links.push({ row, youtubeVideoId })
  }
  return links
}

async function fillInLinks(tx: EditTransaction, links: CertainLink[]): Promise<void> {
  for (const { row, youtubeVideoId } of links) {
    await tx.fillIn('videos', [row], { youtubeVideoId, origin: 'capture' })
  }
}
