import type { Backup } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { Store } from '../store.ts'
import { previewPart, restorePart, type RestoreOptions, type RestorePreview } from './restore.ts'

/** The single steps of `createBackup`, `previewRestore` and `restoreBackup`. */
export interface Backups {
  /** The settings, the boards, and these clips with their rows. */
  readPart: (clipIds: string[]) => Promise<Backup>
  previewPart: (part: Backup) => Promise<RestorePreview>
  /** One transaction, so no clip is ever restored without its words and summary. */
  restorePart: (part: Backup, options: RestoreOptions) => Promise<void>
}

export function createBackups(store: Store): Backups {
  return {
    readPart: (clipIds) => store.database.read((sqlite) => readPart(sqlite, clipIds)),
    previewPart: (part) => store.database.read((sqlite) => previewPart(sqlite, part)),
    restorePart: (part, options) => store.edit((edit) => restorePart(edit, part, options))
  }
}

/** Nothing of a deleted clip is in it, not even its video's title. */
async function readPart(sqlite: Sqlite, clipIds: string[]): Promise<Backup> {
  const listed = `id IN ${LIST}`
  const clips = await selectRows(sqlite, 'clips', listed, [JSON.stringify(clipIds)])
  const livingIds = JSON.stringify(clips.map(({ id }) => id))
  const videoIds = JSON.stringify(clips.map(({ videoId }) => videoId))
  const summaries = await selectRows(sqlite, 'summaries', `text != '' AND ${listed}`, [livingIds])

  return {
    settings: await selectRows(sqlite, 'settings'),
    videos: await selectRows(sqlite, 'videos', listed, [videoIds]),
    boards: await selectRows(sqlite, 'boards'),
    clips,
    // A request under way means nothing to another server, but its earlier text does.
    summaries: summaries.map((summary) => ({ ...summary, status: 'ready', errorCode: null })),
    spokenWords: await selectRows(sqlite, 'spokenWords', `text != '' AND ${listed}`, [livingIds])
  }
}
