import { format } from 'date-fns/format'
import { attempt } from 'es-toolkit'
import { z } from 'zod'
import { InputError } from '../errors.ts'
import { fileName, type TextFile } from '../exports/files.ts'
import { describeTable, type RowInput, type Table } from '../sync/tables.ts'

const FORMAT = 'cuepin-backup'
const VERSION = 2
const MAX_MEGABYTES = 200
const MAX_BYTES = MAX_MEGABYTES * 1e6

/** Every living row of a library. In a file of version 1, the rows' parts have no times. */
export type Backup = { [T in Table]: RowInput<T>[] }

/** A file that the person chose. Its size is known before it is read. */
export interface ChosenFile {
  size: number
  bytes: () => Promise<Uint8Array>
}

const formatSchema = z.object({ format: z.literal(FORMAT) })
const versionSchema = z.object({ version: z.int().positive() })

const backupSchema: z.ZodType<Backup> = z
  .object({
    settings: listOf('settings'),
    videos: listOf('videos'),
    boards: listOf('boards'),
    clips: listOf('clips'),
    summaries: listOf('summaries'),
    spokenWords: listOf('spokenWords')
  })
  .superRefine(({ videos, clips }, context) => {
    const videoIds = new Set(videos.map(({ id }) => id))
    const orphan = clips.findIndex(({ videoId }) => !videoIds.has(videoId))
    if (orphan >= 0)
      context.addIssue({ code: 'custom', path: ['clips', orphan], message: 'Its video is missing' })
  })

function listOf<T extends Table>(table: T): z.ZodType<RowInput<T>[]> {
  return z
    .array(describeTable(table).schema)
    .refine((rows) => new Set(rows.map(({ id }) => id)).size === rows.length, 'An id appears twice')
}

/** Refuses to write a file that `readBackupFile` would refuse for its size. */
export function writeBackupFile(backup: Backup, now = new Date()): TextFile {
  const content = { format: FORMAT, version: VERSION, createdAt: now, ...backup }
  // This fails only for a text that is longer than any string can be.
  const [, text] = attempt(() => jsonWithARowPerLine(content))
  if (text === null || isTooLarge(text)) {
    throw new InputError(
      'too-large',
      `Your library is over ${MAX_MEGABYTES} MB, the most that a backup holds. You can still export each board`
    )
  }
  return {
    name: fileName(`backup ${format(now, 'yyyy-MM-dd')}`, 'json'),
    mimeType: 'application/json',
    text
  }
}

/** An editor can open this, and for a large library it is quicker than one `JSON.stringify`. */
function jsonWithARowPerLine(content: Record<string, unknown>): string {
  const fields = Object.entries(content).map(([name, value]) => {
    if (!Array.isArray(value)) return `"${name}":${JSON.stringify(value)}`
    return `"${name}":[\n${value.map((row) => JSON.stringify(row)).join(',\n')}\n]`
  })
  return `{\n${fields.join(',\n')}\n}\n`
}

function isTooLarge(text: string): boolean {
  // One unit of a string takes at most three bytes, so few backups need encoding to be measured.
  return text.length * 3 > MAX_BYTES && new TextEncoder().encode(text).length > MAX_BYTES
}

/** Checks the whole file, and throws the reason if any of it cannot be restored. */
export async function readBackupFile(file: ChosenFile): Promise<Backup> {
  if (file.size > MAX_BYTES) {
    throw new InputError(
      'too-large',
      `That file is over ${MAX_MEGABYTES} MB, the most that Cuepin restores`
    )
  }
  const json = parseJson(await file.bytes())

  if (!formatSchema.safeParse(json).success) throw notABackup()
  if (parseOrRefuse(versionSchema, json).version > VERSION) {
    throw new InputError('too-new', 'A newer Cuepin made that backup. Update Cuepin to restore it')
  }
  return parseOrRefuse(backupSchema, json)
}

function parseOrRefuse<Content>(schema: z.ZodType<Content>, json: unknown): Content {
  const { success, data, error } = schema.safeParse(json)
  if (success) return data
  const [where] = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)
  throw new InputError('damaged', `That backup is damaged at ${where}`)
}

function parseJson(bytes: Uint8Array): unknown {
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  if (text === null) {
    throw new InputError(
      'not-utf-8',
      'That file is not UTF-8 text. If it is a backup, save it as UTF-8'
    )
  }
  try {
    return JSON.parse(text)
  } catch {
    if (!text.includes(FORMAT)) throw notABackup()
    throw new InputError(
      'damaged',
      'That backup is damaged: it was cut short, or is no longer valid JSON'
    )
  }
}

function notABackup(): InputError {
  return new InputError('foreign', 'That file is not a Cuepin backup')
}
