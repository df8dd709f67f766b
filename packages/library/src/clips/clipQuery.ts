import { tagKey } from '@cuepin/core'
import { LIST, type SqlValue } from '../database/database.ts'
import { matchQuery } from '../search/searchTerms.ts'
import { isRowOfVideo } from '../videos/conditions.ts'

/** The board filter for clips on no board, or on one that is gone. */
export const NO_BOARD = 'none'

/** By title, the clips of one video follow each other by their start. */
export type ClipSort = 'newest' | 'title' | 'start' | 'board' | 'video'

export interface ClipQuery {
  search?: string
  /** A board's id, or `NO_BOARD`. */
  boardId?: string
  /** A tag in the clip's note, without its "#". */
  tag?: string
  /** A clip's `video.id`. */
  videoId?: string
  youtubeVideoId?: string
  hasLink?: boolean
  ids?: string[]
  /** Leaves one match for each video, which turns a list of clips into a list of videos. */
  newestOfEachVideo?: boolean
  sort?: ClipSort
}

/** Where a sorted list goes on. Unlike an offset, it costs the same however far down it is. */
export interface ClipCursor {
  side: 'after' | 'before'
  key: SqlValue[]
}

export interface Statement {
  sql: string
  params: SqlValue[]
}

const SORTS = {
  newest: { columns: ['clips.createdAt', 'clips.id'], isAscending: false },
  title: { columns: ['videos.sortKey', 'clips.startMs', 'clips.id'], isAscending: true },
  board: { columns: ['clips.sortOrder', 'clips.sortRank', 'clips.id'], isAscending: true },
  // By title, a video that was given two titles is in two places. This keeps its clips together.
  video: {
    columns: ['coalesce(videos.youtubeVideoId, videos.id)', 'clips.startMs', 'clips.id'],
    isAscending: true
  },
  start: { columns: ['clips.startMs', 'clips.id'], isAscending: true }
}

/**
 * A clip's siblings are all the clips of its video, itself included, whichever row of `videos` each
 * has. This joins them, as `sibling`, to a statement that has a `videos` row.
 */
export const SIBLINGS = `videos AS sameVideo CROSS JOIN clips AS sibling INDEXED BY clipsByVideo
  ON (sameVideo.id = videos.id OR sameVideo.youtubeVideoId = videos.youtubeVideoId)
  AND sibling.videoId = sameVideo.id AND sibling.deletedAt IS NULL`

/** Selects each clip's `id`, and its cursor `key` as JSON, going away from the cursor. */
export function selectClips(query: ClipQuery, cursor?: ClipCursor): Statement {
  const { columns, isAscending } = SORTS[query.sort ?? 'newest']
  const goesUp = cursor?.side === 'before' ? !isAscending : isAscending
  const condition = allOf([
    ...filters(query),
    ...(cursor ? beyondCursor(cursor, columns, goesUp) : [])
  ])

  return {
    sql: `SELECT clips.id, json_array(${columns.join()}) AS key FROM ${joinedTables(query)}
          WHERE ${condition.sql}
          ORDER BY ${columns.map((column) => `${column} ${goesUp ? 'ASC' : 'DESC'}`).join()}`,
    params: condition.params
  }
}

// CROSS JOIN fixes which table SQLite walks: the one whose index has the order, so it stops early.
function joinedTables({ sort, ids, videoId, youtubeVideoId }: ClipQuery): string {
  const theirClips = 'CROSS JOIN clips INDEXED BY clipsByVideo'
  if (videoId || youtubeVideoId) return `videos ${theirClips}`
  if (sort === 'title' && !ids) return `videos INDEXED BY videosInOrder ${theirClips}`
  return 'clips CROSS JOIN videos'
}

export function allOf(conditions: Statement[]): Statement {
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    params: conditions.flatMap(({ params }) => params)
  }
}

function filters(query: ClipQuery): Statement[] {
  const { videoId, youtubeVideoId, hasLink, newestOfEachVideo } = query
  const conditions = clipFilters(query, 'clips')
  const where = (sql: string, ...params: SqlValue[]): number => conditions.push({ sql, params })

  where('videos.id = clips.videoId')
  if (videoId) conditions.push(isRowOfVideo(videoId))
  if (youtubeVideoId) where('videos.youtubeVideoId = ?', youtubeVideoId)
  if (hasLink !== undefined) where(`videos.youtubeVideoId IS ${hasLink ? 'NOT NULL' : 'NULL'}`)
  if (newestOfEachVideo) conditions.push(hasNoNewerSibling(query))
  return conditions
}

/** What the query asks of a clip itself. `table` is the name that the statement gives to clips. */
export function clipFilters(query: ClipQuery, table: 'clips' | 'sibling'): Statement[] {
  const { search = '', boardId, tag, ids } = query
  const conditions: Statement[] = []
  const where = (sql: string, ...params: SqlValue[]): number => conditions.push({ sql, params })
  const match = matchQuery(search)

  // The plus keeps SQLite on the sort's index. Without it every match is loaded and sorted.
  if (match) where(`+${table}.searchId IN (SELECT rowid FROM clipSearch(?))`, match)
  if (tag) where(`+${table}.searchId IN (SELECT searchId FROM clipTags WHERE key = ?)`, tagKey(tag))
  where(`${table}.deletedAt IS NULL`)
  if (ids) where(`${table}.id IN ${LIST}`, JSON.stringify(ids))
  if (boardId === NO_BOARD) {
    where(`ifnull(${table}.boardId, '') NOT IN (SELECT id FROM boards WHERE deletedAt IS NULL)`)
  } else if (boardId) {
    where(`${table}.boardId = ?`, boardId)
  }
  return conditions
}

function hasNoNewerSibling(query: ClipQuery): Statement {
  const isMatch = allOf(clipFilters(query, 'sibling'))
  return {
    sql: `NOT EXISTS (
      SELECT 1 FROM ${SIBLINGS}
      WHERE (sibling.createdAt, sibling.id) > (clips.createdAt, clips.id) AND ${isMatch.sql}
    )`,
    params: isMatch.params
  }
}

function beyondCursor({ key }: ClipCursor, columns: string[], goesUp: boolean): Statement[] {
  const operator = goesUp ? '>' : '<'
  return [
    // This repeats part of the next condition in a form that the index can seek to.
    { sql: `${columns[0]} ${operator}= ?`, params: key.slice(0, 1) },
    { sql: `(${columns.join()}) ${operator} (${key.map(() => '?').join()})`, params: key }
  ]
}
