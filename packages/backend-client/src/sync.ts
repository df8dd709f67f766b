import {
  ApiError,
  deletedClipsReplySchema,
  noteVersionsReplySchema,
  PROTOCOL_VERSION,
  pullReplySchema,
  pushReplySchema,
  rowReplySchema,
  serverTooOld,
  SYNC_LIMITS,
  TABLES,
  waitReplySchema,
  type Change,
  type PushResult,
  type SyncApi
} from '@cuepin/core'
import { z } from 'zod'
import { NO_CONTENT, type Call } from './http.ts'

/** Time for a full batch on a slow mobile connection. */
const TIMEOUT_MS = 120_000
const WAIT_TIMEOUT_MS = SYNC_LIMITS.waitMs + 10_000

// The server checked each row when it took it, and a phone is slow to check thousands again.
const trustedChange = z.custom<Change>((change) =>
  TABLES.includes((Object(change) as Change).table)
)
const trustedPullReply = pullReplySchema.extend({ changes: z.array(trustedChange) })
const trustedResult = z.custom<PushResult>((result) => 'outcome' in Object(result))
const trustedPushReply = pushReplySchema.extend({ results: z.array(trustedResult) })

export function syncCalls(callServer: Call): SyncApi {
  const call: Call = (schema, request) =>
    callServer(schema, {
      ...request,
      params: { ...(request.params as object), version: PROTOCOL_VERSION }
    }).catch((error: unknown) => {
      const lacksRoute = error instanceof ApiError && error.code === 'no-such-route'
      throw lacksRoute ? serverTooOld() : error
    })

  return {
    push: (data, signal) =>
      call(trustedPushReply, {
        method: 'POST',
        url: '/sync/push',
        data,
        signal,
        timeout: TIMEOUT_MS
      }),
    pull: (params, signal) =>
      call(trustedPullReply, { url: '/sync/pull', params, signal, timeout: TIMEOUT_MS }),
    waitForChanges: async (since, signal) => {
      const request = { url: '/sync/wait', params: { since }, signal, timeout: WAIT_TIMEOUT_MS }
      return (await call(waitReplySchema, request)).hasChanges
    },
    fetchRow: async ({ table, rowId }) =>
      (await call(rowReplySchema, { url: `/sync/rows/${table}/${rowId}` })).change,
    listNoteVersions: async (clipId) =>
      (await call(noteVersionsReplySchema, { url: `/clips/${clipId}/note-versions` })).versions,
    clearNoteVersions: (clipId) =>
      call(NO_CONTENT, { method: 'DELETE', url: `/clips/${clipId}/note-versions` }),
    listDeletedClips: (offset) =>
      call(deletedClipsReplySchema, { url: '/deleted-clips', params: { offset } }),
    eraseDeletedClip: (clipId) =>
      call(NO_CONTENT, { method: 'DELETE', url: `/deleted-clips/${clipId}` }),
    eraseAllDeletedClips: () => call(NO_CONTENT, { method: 'DELETE', url: '/deleted-clips' })
  }
}
