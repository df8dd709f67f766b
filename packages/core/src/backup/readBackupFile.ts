import { lowerCase, omit, sumBy } from 'es-toolkit'
import { z } from 'zod'
import { InputError } from '../errors.ts'
import type { Video } from '../model/video.ts'
import { createPacer } from '../pacer.ts'
import { describeTable, TABLES, type RowInput, type Table } from '../sync/tables.ts'
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  emptyBackup,
  MAX_BACKUP_MEGABYTES,
  type Backup
} from './backupFile.ts'
import { decodeUtf8, outlineOf } from './outline.ts'

/** A file that the person chose. Its size is known before it is read. */
export interface ChosenFile {
  size: number
  bytes: () => Promise<Uint8Array>
}

const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) })
const versionSchema = z.int().positive()

/** Checks the whole file, and throws the reason at the first thing that cannot be restored. */
export async function readBackupFile(
  file: ChosenFile,
  onProgress?: (done: number) => void
): Promise<Backup> {
  if (file.size > MAX_BACKUP_MEGABYTES * 1e6) {
    throw new InputError(
      'too-large',
      `That file is over ${MAX_BACKUP_MEGABYTES} MB, the most that Cuepin restores`
    )
  }
  const bytes = await file.bytes()
  const pace = createPacer()

  function reportAndPace(done: number): Promise<void> {
    onProgress?.(done)
    return pace()
  }

  // Finding the rows is the first half of the progress, and checking them the second.
  const outline = parseOutline(await outlineOf(bytes, (done) => reportAndPace(done / 2)))
  const rowCount = sumBy(TABLES, (table) => byteRangesOf(outline, table).length)
  const backup = emptyBackup()
  let rowsRead = 0

  for (const table of TABLES) {
    const rows: RowInput[] = backup[table]
    const ids = new Set<string>()
    for (const byteRange of byteRangesOf(outline, table)) {
      const row = checkRow(table, rows.length, valueAt(bytes, byteRange))
      if (ids.has(row.id)) throw damagedRow(table, rows.length, 'An id appears twice')
      ids.add(row.id)
      rows.push(row)
      rowsRead++
      await reportAndPace((1 + rowsRead / rowCount) / 2)
    }
  }
  checkClipsHaveVideos(backup)
  if (outline.version === 1) await upgradeVideos(backup.videos)
  return backup
}

function parseOutline(text: string): Record<string, unknown> {
  if (!text.includes(BACKUP_FORMAT)) throw notABackup()
  const { data: outline } = headerSchema.safeParse(parseJson(text))
  if (!outline) throw notABackup()

  const { data: version } = versionSchema.safeParse(outline.version)
  if (!version) throw damaged('it does not say which version it is')
  if (version > BACKUP_VERSION) {
    throw new InputError('too-new', 'A newer Cuepin made that backup. Update Cuepin to restore it')
  }
  return outline
}

/** An older backup lacks the tables that came after it. */
function byteRangesOf(outline: Record<string, unknown>, table: Table): unknown[] {
  const byteRanges = outline[table] ?? []
  if (!Array.isArray(byteRanges)) throw damaged(`its ${lowerCase(table)} are not a list`)
  return byteRanges
}

/** Anything in a list that is no object, such as a number, is in the outline as it is. */
function valueAt(bytes: Uint8Array, byteRange: unknown): unknown {
  if (!Array.isArray(byteRange)) return byteRange
  const [start, end] = byteRange as [number, number]
  return parseJson(decodeUtf8(bytes, start, end))
}

function checkRow(table: Table, index: number, value: unknown): RowInput {
  const { success, data, error } = describeTable(table).schema.safeParse(value)
  if (success) return withoutDefaults(data, value as object)

  // Only our own rules have messages that are written for people.
  const [issue] = error.issues
  if (issue?.code === 'custom') throw damagedRow(table, index, issue.message)
  const field = issue?.path[0]?.toString()
  throw damagedRow(table, index, field ? `Its “${field}” is missing or wrong` : 'It is not a row')
}

/**
 * The schema gives a default to each field that an older file lacks. A restore must not take that
 * for the file's own value, or it would overwrite the library's.
 */
function withoutDefaults(parsed: RowInput, inFile: object): RowInput {
  const defaulted = Object.keys(parsed).filter((field) => !(field in inFile))
  return defaulted.length > 0 ? (omit(parsed, defaulted as (keyof RowInput)[]) as RowInput) : parsed
}

function checkClipsHaveVideos({ videos, clips }: Backup): void {
  const videoIds = new Set(videos.map(({ id }) => id))
  const orphan = clips.findIndex(({ videoId }) => !videoIds.has(videoId))
  if (orphan >= 0) throw damagedRow('clips', orphan, 'Its video is missing')
}

/**
 * In 0.1.0, which wrote version 1, correcting a wrong link left one title on two rows with
 * different links. Such rows get the origin 'clip', as they do in a library's own migration, so
 * that they show YouTube's title and no new capture joins them.
 */
async function upgradeVideos(videos: Video[]): Promise<void> {
  const pace = createPacer()
  const linkedByNames = new Map<string, Video[]>()
  for (const video of videos) {
    if (!video.youtubeVideoId) continue
    const names = `${video.title}\n${video.channel}`
    const group = linkedByNames.get(names) ?? []
    group.push(video)
    linkedByNames.set(names, group)
    await pace()
  }

  for (const group of linkedByNames.values()) {
    const hasTwoLinks = group.some((video) => video.youtubeVideoId !== group[0]?.youtubeVideoId)
    if (hasTwoLinks) for (const video of group) video.origin = 'clip'
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw damaged('it was cut short, or is no longer valid JSON')
  }
}

function damagedRow(table: Table, index: number, reason: string): InputError {
  const place = `row ${index + 1} of its ${lowerCase(table)}`
  return new InputError('damaged', `That backup is damaged at ${place}. ${reason}`)
}

function damaged(reason: string): InputError {
  return new InputError('damaged', `That backup is damaged: ${reason}`)
}

function notABackup(): InputError {
  return new InputError('foreign', 'That file is not a Cuepin backup')
}
