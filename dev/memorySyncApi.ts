import {
  changeOf,
  checkEnvelope,
  keyOf,
  mergePush,
  PROTOCOL_VERSION,
  SYNC_LIMITS,
  type DeletedClipsReply,
  type EarlierNote,
  type NoteVersion,
  type PullReply,
  type PullRequest,
  type PushReply,
  type PushRequest,
  type StoredRow,
  type SyncApi
} from '@cuepin/core'

/** One account on a server that lives in memory. It merges by the same rules as the real one. */
export function createMemorySyncApi(now = (): number => Date.now()): SyncApi {
  /** In the order of their stamps. */
  const rows = new Map<string, { stored: StoredRow; stamp: number }>()
  const earlierNotes = new Map<string, NoteVersion[]>()
  const longPolls: ((hasChanges: boolean) => void)[] = []
  let head = 0

  const storedRows = (): StoredRow[] => [...rows.values()].map(({ stored }) => stored)
  const replyHeader = (): Omit<PushReply, 'results' | 'written'> => ({
    version: PROTOCOL_VERSION,
    epoch: 'in-memory',
    head,
    serverTime: now()
  })

  function write(changed: StoredRow[]): void {
    for (const stored of changed) {
      head = Math.max(head + 1, now() * 1000)
      rows.delete(keyOf(stored))
      rows.set(keyOf(stored), { stored, stamp: head })
      for (const answer of longPolls.splice(0)) answer(true)
    }
  }

  function keepNote({ clipId, ...version }: EarlierNote): void {
    const others = earlierNotes.get(clipId)?.filter(({ note }) => note !== version.note) ?? []
    earlierNotes.set(clipId, [version, ...others].slice(0, SYNC_LIMITS.noteVersionsPerClip))
  }

  function push({ changes }: PushRequest): PushReply {
    const context = { stored: storedRows(), rowCount: rows.size, byteCount: 0, now: now() }
    const merged = mergePush(changes.map(checkEnvelope), context)
    const after = head
    write(merged.answered)
    const written = { after, through: head }
    write(merged.sideEffects)
    merged.earlierNotes.forEach(keepNote)
    return { ...replyHeader(), results: merged.results, written }
  }

  function pull({ since, until = Infinity }: PullRequest): PullReply {
    const wanted = [...rows.values()].filter(({ stamp }) => stamp > since && stamp <= until)
    const page = wanted.slice(0, SYNC_LIMITS.changesPerPull)
    return {
      ...replyHeader(),
      changes: page.map(({ stored }) => changeOf(stored)),
      since: page.at(-1)?.stamp ?? since,
      hasMore: page.length < wanted.length
    }
  }

  function waitForChanges(since: number, signal?: AbortSignal): Promise<boolean> {
    return new Promise((answer) => {
      if (since !== head) return answer(true)
      longPolls.push(answer)
      signal?.addEventListener('abort', () => answer(false))
    })
  }

  function listNoteVersions(clipId: string): NoteVersion[] {
    const stored = rows.get(keyOf({ table: 'clips', rowId: clipId }))?.stored
    const clip = stored?.deletedAt === null ? stored.row : null
    if (!clip || !('note' in clip)) return []
    return (earlierNotes.get(clipId) ?? [])
      .filter(({ note }) => note !== clip.note)
      .sort((first, second) => second.writtenAt - first.writtenAt)
  }

  function listDeletedClips(): DeletedClipsReply {
    const clips: DeletedClipsReply['clips'] = []
    for (const { row, deletedAt } of storedRows()) {
      if (row && 'note' in row && deletedAt !== null) clips.unshift({ clip: row, deletedAt })
    }
    return { clips, next: null }
  }

  function eraseDeleted(id?: string): void {
    for (const stored of storedRows()) {
      if (stored.deletedAt === null || (id && stored.rowId !== id)) continue
      stored.row = null
      earlierNotes.delete(stored.rowId)
    }
  }

  return {
    push: (request) => Promise.resolve(push(request)),
    pull: (request) => Promise.resolve(pull(request)),
    waitForChanges,
    fetchRow: (key) => {
      const stored = rows.get(keyOf(key))?.stored
      return Promise.resolve(stored ? changeOf(stored) : null)
    },
    listNoteVersions: (clipId) => Promise.resolve(listNoteVersions(clipId)),
    clearNoteVersions: (clipId) => Promise.resolve(void earlierNotes.delete(clipId)),
    listDeletedClips: () => Promise.resolve(listDeletedClips()),
    eraseDeletedClip: (clipId) => Promise.resolve(eraseDeleted(clipId)),
    eraseAllDeletedClips: () => Promise.resolve(eraseDeleted())
  }
}
