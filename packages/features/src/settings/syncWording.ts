import type { Table } from '@cuepin/core'
import type { RefusedRow } from '@cuepin/library'
import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'

/** A server that refuses one row may refuse thousands. The rest move up as these are settled. */
export const REFUSED_SHOWN = 5

const KINDS: Record<Table, string> = {
  settings: 'Settings',
  videos: 'Video',
  youtubeVideos: 'Video details',
  boards: 'Board',
  clips: 'Clip',
  summaries: 'Summary',
  spokenWords: 'Spoken words',
  transcripts: 'Transcript'
}

export function describeRefusedRow({ table, name }: RefusedRow): string {
  return name ? `${KINDS[table]}: ${name}` : KINDS[table]
}

export function describeLastSync(lastSyncedAt: number | null): string {
  if (lastSyncedAt === null) return 'Not synced yet'
  const day = isToday(lastSyncedAt) ? 'today' : format(lastSyncedAt, 'd MMM yyyy')
  return `Last synced ${day} at ${format(lastSyncedAt, 'HH:mm')}`
}
