import { InputError } from '@cuepin/core'
import type { Sqlite } from './database.ts'
import { FIRST_SCHEMA } from './migrations/001-firstSchema.ts'
import { PART_TIMES } from './migrations/002-partTimes.ts'
import { TAGS } from './migrations/003-tags.ts'
import { YOUTUBE_VIDEOS } from './migrations/004-youtubeVideos.ts'
import { TRANSCRIPTS } from './migrations/005-transcripts.ts'
import { DRAFTS } from './migrations/006-drafts.ts'

/** A migration's number is its place in this list. Add to the end, and never edit a released one. */
const MIGRATIONS = [FIRST_SCHEMA, PART_TIMES, TAGS, YOUTUBE_VIDEOS, TRANSCRIPTS, DRAFTS]

export async function migrate(sqlite: Sqlite): Promise<void> {
  const [row] = await sqlite.query<{ user_version: number }>('PRAGMA user_version')
  const version = row?.user_version ?? 0
  if (version === MIGRATIONS.length) return
  if (version > MIGRATIONS.length) {
    throw new InputError('too-new', 'A newer Cuepin saved this library. Update Cuepin to open it')
  }

  for (const migration of MIGRATIONS.slice(version)) await sqlite.exec(migration)
  await sqlite.exec(`PRAGMA user_version = ${MIGRATIONS.length}`)
}
