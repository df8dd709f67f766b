import {
  checkChange,
  keyOf,
  mergePush,
  SYNC_LIMITS,
  type EarlierNote,
  type HeldRow,
  type NoteVersion,
  type PullReply,
  type PullRequest,
  type PushReply,
  type PushRequest,
  type StampSpan,
  type SyncApi
} from '@cuepin/core'

const EPOCH = 'in-memory'

/** One account on a server that lives in memory. It merges by the same rules as the real one. */
export function createMemorySyncApi(now = (): number => Date.now()): SyncApi {
  const rows = new Map<string, HeldRow & { stamp: number }>()
  const earlierNotes = new Map<string, NoteVersion[]>()
  let lastStamp = 0

  function write(changed: HeldRow[]): StampSpan {
    const after = lastStamp
    for (const row of changed) {
      lastStamp = Math.max(lastStamp + 1, now() * 1000)
      rows.set(keyOf(row.change), { ...row, stamp: lastStamp })
    }
    return { after, through: lastStamp }
  }

  function keepNote({ clipId, ...version }: EarlierNote): void {
    const others = earlierNotes.get(clipId)?.filter(({ note }) => note !== version.note) ?? []
    earlierNotes.set(clipId, [version, ...others].slice(0, SYNC_LIMITS.noteVersionsPerClip))
  }

  function push({ changes }: PushRequest): PushReply {
    const context = { held: [...rows.values()], rowCount: rows.size, now: now() }
    const merged = mergePush(changes.map(checkChange), context)
    const written = write(merged.answered)
    write(merged.knockOn)
    merged.earlierNotes.forEach(keepNote)
    for (const clipId of merged.deletedClipIds) earlierNotes.delete(clipId)
    return { epoch: EPOCH, serverTime: now(), results: merged.results, written }
  }

  function pull({ since, until = Infinity }: PullRequest): PullReply {
    const wanted = [...rows.values()]
      .filter(({ stamp }) => stamp > since && stamp <= until)
      .sort((first, second) => first.stamp - second.stamp)
    const page = wanted.slice(0, SYNC_LIMITS.changesPerPull)
    return {
      epoch: EPOCH,
      serverTime: now(),
      changes: page.map(({ change }) => change),
      since: page.at(-1)?.stamp ?? since,
      hasMore: page.length < wanted.length
    }
  }

  function listNoteVersions(clipId: string): NoteVersion[] {
    const clip = rows.get(keyOf({ table: 'clips', rowId: clipId }))?.change.payload
    return (earlierNotes.get(clipId) ?? [])
      .filter(({ note }) => clip && 'note' in clip && note !== clip.note)
      .sort((first, second) => second.writtenAt - first.writtenAt)
  }

  return {
    push: (request) => Promise.resolve(push(request)),
    pull: (request) => Promise.resolve(pull(request)),
    fetchRow: (key) => Promise.resolve(rows.get(keyOf(key))?.change ?? null),
    listNoteVersions: (clipId) => Promise.resolve(listNoteVersions(clipId)),
    clearNoteVersions: (clipId) => Promise.resolve(void earlierNotes.delete(clipId))
  }
}
