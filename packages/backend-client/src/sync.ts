import type { Change, NoteVersion, PushResult, SyncApi } from '@cuepin/core'
import { z } from 'zod'
import { NO_CONTENT, type Call } from './http.ts'

// The server checked each row when it took it, so only what surrounds the rows is checked here.
const syncReply = z.object({ epoch: z.string(), serverTime: z.int() })
const pushReply = syncReply.extend({
  results: z.array(z.custom<PushResult>()),
  written: z.object({ after: z.int(), through: z.int() })
})
const pullReply = syncReply.extend({
  changes: z.array(z.custom<Change>()),
  since: z.int(),
  hasMore: z.boolean()
})
const rowReply = z.object({ change: z.custom<Change>().nullable() })
const versionsReply = z.object({ versions: z.array(z.custom<NoteVersion>()) })

export function syncCalls(call: Call): SyncApi {
  return {
    push: (data) => call(pushReply, { method: 'POST', url: '/sync/push', data }),
    pull: (params) => call(pullReply, { url: '/sync/pull', params }),
    fetchRow: async ({ table, rowId }) =>
      (await call(rowReply, { url: `/sync/rows/${table}/${rowId}` })).change,
    listNoteVersions: async (clipId) =>
      (await call(versionsReply, { url: `/clips/${clipId}/note-versions` })).versions,
    clearNoteVersions: (clipId) =>
      call(NO_CONTENT, { method: 'DELETE', url: `/clips/${clipId}/note-versions` })
  }
}
