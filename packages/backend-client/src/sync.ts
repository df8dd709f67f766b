import {
  noteVersionsReplySchema,
  pullReplySchema,
  pushReplySchema,
  rowReplySchema,
  TABLES,
  type Change,
  type SyncApi
} from '@cuepin/core'
import { z } from 'zod'
import { NO_CONTENT, type Call } from './http.ts'

/** Time for a full batch on a slow mobile connection. */
const TIMEOUT_MS = 120_000

// The server checked each row when it took it, and a phone is slow to check thousands again.
const trustedChange = z.custom<Change>((change) =>
  TABLES.includes((Object(change) as Change).table)
)
const pageSchema = pullReplySchema.extend({ changes: z.array(trustedChange) })

export function syncCalls(call: Call): SyncApi {
  return {
    push: (data, signal) =>
      call(pushReplySchema, {
        method: 'POST',
        url: '/sync/push',
        data,
        signal,
        timeout: TIMEOUT_MS
      }),
    pull: (params, signal) =>
      call(pageSchema, { url: '/sync/pull', params, signal, timeout: TIMEOUT_MS }),
    fetchRow: async ({ table, rowId }) =>
      (await call(rowReplySchema, { url: `/sync/rows/${table}/${rowId}` })).change,
    listNoteVersions: async (clipId) =>
      (await call(noteVersionsReplySchema, { url: `/clips/${clipId}/note-versions` })).versions,
    clearNoteVersions: (clipId) =>
      call(NO_CONTENT, { method: 'DELETE', url: `/clips/${clipId}/note-versions` })
  }
}
