import { createBackups, type Backups } from './backup/backups.ts'
import { createBoards, type Boards } from './boards/boards.ts'
import { createClipEdits, type ClipEdits } from './clips/clipEdits.ts'
import { createClipLinks, type ClipLinks } from './clips/clipLinks.ts'
import { createClipReads, type ClipReads } from './clips/clipReads.ts'
import { createDeletedClips, type DeletedClips } from './clips/deletedClips.ts'
import { createUnsentNotes, type UnsentNotes } from './clips/unsentNotes.ts'
import { createDatabase, type Sqlite } from './database/database.ts'
import { migrate } from './database/migrations.ts'
import { createDeviceValues, type DeviceValues } from './deviceValues.ts'
import { openDraftStore, type DraftStore } from './drafts.ts'
import { createSettings, type AccountSettings } from './settings.ts'
import { createLibraryContext, type LibraryContext } from './context.ts'
import type { Remote } from './sync/remote.ts'
import { createSync, type Sync } from './sync/sync.ts'
import { fillDerivedColumns } from './videos/derivedColumns.ts'
import { createMissingTitles, type MissingTitles } from './videos/missingTitles.ts'
import { createTranscripts, type Transcripts } from './transcripts/transcripts.ts'
import { createVideoList, type VideoList } from './videos/videoList.ts'
import { createVideos, type Videos } from './videos/videos.ts'
import { createYouTubeLookups, type YouTubeLookups } from './videos/youtubeLookups.ts'

export interface LibraryOptions extends Remote {
  sqlite: Sqlite
  /** Gives a random UUID. */
  newId: () => string
  now?: () => number
}

/** One person's clips on one device. Input that breaks a rule is refused with an `InputError`. */
export interface Library {
  clips: ClipReads & ClipEdits & ClipLinks
  videos: Videos & VideoList
  missingTitles: MissingTitles
  transcripts: Transcripts
  youtubeLookups: YouTubeLookups
  deletedClips: DeletedClips
  boards: Boards
  settings: AccountSettings
  deviceValues: DeviceValues
  drafts: DraftStore
  unsentNotes: UnsentNotes
  backups: Backups
  sync: Sync
  /** Calls the listener after each change, whether the person made it or sync brought it. */
  subscribe: LibraryContext['subscribe']
  close: () => Promise<void>
}

export async function openLibrary({
  sqlite,
  api,
  network,
  newId,
  now = () => Date.now()
}: LibraryOptions): Promise<Library> {
  const database = createDatabase(sqlite)
  await database.write(migrate)
  await fillDerivedColumns(database)
  const context = createLibraryContext(database, { newId, now })
  const deviceValues = createDeviceValues(database)
  const sync = await createSync(context, { api, network })
  const missingTitles = createMissingTitles(context, network)

  return {
    clips: {
      ...createClipReads(context),
      ...createClipEdits(context),
      ...createClipLinks(context)
    },
    videos: { ...createVideos(context), ...createVideoList(context) },
    missingTitles,
    transcripts: createTranscripts(context),
    youtubeLookups: createYouTubeLookups(context, deviceValues),
    deletedClips: createDeletedClips(context, api),
    boards: createBoards(context),
    settings: createSettings(context),
    deviceValues,
    drafts: await openDraftStore(database),
    unsentNotes: createUnsentNotes(database),
    backups: createBackups(context),
    sync,
    subscribe: context.subscribe,
    close: () => {
      sync.stop()
      missingTitles.stop()
      return database.close()
    }
  }
}
