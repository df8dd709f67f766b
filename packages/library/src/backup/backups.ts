import type { Backup } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { Store } from '../store.ts'
import {
  planRestore,
  previewRestore,
  restoreBatch,
  type RestoreBatch,
  type RestorePreview
} from './restore.ts'

export interface Backups {
  create: () => Promise<Backup>
  /** What restoring would do. It changes nothing. */
  preview: (backup: Backup) => Promise<RestorePreview>
  /** The steps of a restore, so that the caller can show its progress. It changes nothing. */
  plan: (backup: Backup, options: { bringBackDeleted: boolean }) => Promise<RestoreBatch[]>
  /** Repeatable, so a restore that was cut off is finished by running it again. */
  restore: (batch: RestoreBatch) => Promise<void>
}

export function createBackups(store: Store): Backups {
  return {
    create: () => store.database.read(readEverything),
    preview: (backup) => store.database.read((sqlite) => previewRestore(sqlite, backup)),
    plan: (backup, { bringBackDeleted }) =>
      store.database.read((sqlite) => planRestore(sqlite, backup, bringBackDeleted)),
    restore: (batch) => store.edit((edit) => restoreBatch(edit, batch))
  }
}

/** What the person sees. Nothing of a deleted clip is in it, not even its video's title. */
async function readEverything(sqlite: Sqlite): Promise<Backup> {
  const shownClips = 'FROM clips WHERE deletedAt IS NULL AND videoId IN (SELECT id FROM videos)'
  const ofShownClip = `id IN (SELECT id ${shownClips})`
  const summaries = await selectRows(sqlite, 'summaries', `text != '' AND ${ofShownClip}`)

  return {
    settings: await selectRows(sqlite, 'settings'),
    videos: await selectRows(sqlite, 'videos', `id IN (SELECT videoId ${shownClips})`),
    boards: await selectRows(sqlite, 'boards'),
    clips: await selectRows(sqlite, 'clips', ofShownClip),
    // A request under way means nothing to another server, but its earlier text does.
    summaries: summaries.map((summary) => ({ ...summary, status: 'ready', errorCode: null })),
    spokenWords: await selectRows(sqlite, 'spokenWords', `text != '' AND ${ofShownClip}`)
  }
}
