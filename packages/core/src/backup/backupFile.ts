import { format } from 'date-fns/format'
import { InputError } from '../errors.ts'
import { fileName, type FilePart, type OutputFile } from '../exports/files.ts'
import { TABLES, type RowInput, type Table } from '../sync/tables.ts'

export const BACKUP_FORMAT = 'cuepin-backup'
export const BACKUP_VERSION = 2
export const MAX_BACKUP_MEGABYTES = 200

/**
 * A library's rows, but no deleted ones. A row from an older file lacks the fields that came later,
 * and gets their defaults when it is saved. In a file of version 1, its parts have no times.
 */
export type Backup = { [T in Table]: RowInput<T>[] }

/** Some rows of one table. A table's pages follow one another. */
export interface BackupPage {
  table: Table
  rows: RowInput[]
}

type Pages = Iterable<BackupPage> | AsyncIterable<BackupPage>

export function emptyBackup(): Backup {
  const backup: Partial<Backup> = {}
  for (const table of TABLES) backup[table] = []
  return backup as Backup
}

/** Writing its parts throws once the file is too large for `readBackupFile` to take. */
export function writeBackupFile(pages: Pages, now = new Date()): OutputFile {
  return {
    name: fileName(`backup ${format(now, 'yyyy-MM-dd')}`, 'json'),
    mimeType: 'application/json',
    parts: withinLimit(jsonOf(pages, now))
  }
}

/** Each row has a line of its own, so that an editor can open the file. */
async function* jsonOf(pages: Pages, now: Date): AsyncGenerator<string> {
  yield `{\n"format":"${BACKUP_FORMAT}",\n"version":${BACKUP_VERSION},\n"createdAt":"${now.toISOString()}"`

  let openTable: Table | null = null
  let separator = ''
  for await (const { table, rows } of pages) {
    let text = ''
    if (table !== openTable) {
      text += `${openTable ? '\n]' : ''},\n"${table}":[`
      openTable = table
      separator = '\n'
    }
    for (const row of rows) {
      text += separator + JSON.stringify(row)
      separator = ',\n'
    }
    yield text
  }
  yield `${openTable ? '\n]' : ''}\n}\n`
}

async function* withinLimit(texts: AsyncIterable<string>): AsyncGenerator<FilePart> {
  const encoder = new TextEncoder()
  let size = 0
  for await (const text of texts) {
    const bytes = encoder.encode(text)
    size += bytes.length
    if (size > MAX_BACKUP_MEGABYTES * 1e6) {
      throw new InputError(
        'too-large',
        `Your library is over ${MAX_BACKUP_MEGABYTES} MB, the most that a backup holds. You can still export each board`
      )
    }
    yield bytes
  }
}
