import {
  deletedClipsReplySchema,
  deletedClipsRequestSchema,
  idSchema,
  noteVersionsReplySchema,
  PROTOCOL_VERSION,
  pullReplySchema,
  pullRequestSchema,
  pushReplySchema,
  pushRequestSchema,
  rowKeySchema,
  rowReplySchema,
  serverTooOld,
  SYNC_LIMITS,
  versionQuerySchema,
  waitReplySchema,
  waitRequestSchema
} from '@cuepin/core'
import { z } from 'zod'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { route, type Route } from '../http/route.ts'
import type { ChangeFeed } from './changeFeed.ts'
import { eraseDeletedRows, listDeletedClips } from './deletedClips.ts'
import { eraseEarlierNotes, listEarlierNotes } from './earlierNotes.ts'
import { findChange } from './libraryRows.ts'
import { pull } from './pull.ts'
import { push } from './push.ts'
import { waitForChanges } from './wait.ts'

const clipParams = z.object({ id: idSchema })

export function syncRoutes(db: Database, feed: ChangeFeed): Route[] {
  return [
    route({
      method: 'post',
      path: '/sync/push',
      summary: "Merge a device's changes into the library",
      query: versionQuerySchema,
      body: pushRequestSchema,
      bodyBytes: SYNC_LIMITS.pushBytes,
      reply: pushReplySchema,
      refusals: {
        413: 'The changes, or the rows that they change, are too large. Send fewer.',
        503: "The server is busy, or older than the client's version (`server-too-old`). Try later."
      },
      handle: ({ userId, query, body }) => {
        if (query.version > PROTOCOL_VERSION) throw serverTooOld()
        return push(db, userId, body.changes)
      }
    }),
    route({
      method: 'get',
      path: '/sync/pull',
      summary: 'Get the next page of rows that have changed',
      query: pullRequestSchema.extend(versionQuerySchema.shape),
      reply: pullReplySchema,
      handle: ({ userId, query }) => pull(db, userId, query)
    }),
    route({
      method: 'get',
      path: '/sync/wait',
      summary: `Wait up to ${SYNC_LIMITS.waitMs / 1000} seconds for something to pull`,
      query: waitRequestSchema,
      reply: waitReplySchema,
      skipsQueue: true,
      handle: async ({ query, ...caller }) => ({
        hasChanges: await waitForChanges(db, feed, caller, query.since)
      })
    }),
    route({
      method: 'get',
      path: '/sync/rows/:table/:rowId',
      summary: "Get the server's version of one row",
      params: rowKeySchema,
      reply: rowReplySchema,
      handle: async ({ userId, params }) => ({ change: await findChange(db, userId, params) })
    }),
    route({
      method: 'get',
      path: '/clips/:id/note-versions',
      summary: "List a clip's earlier notes, newest first",
      params: clipParams,
      reply: noteVersionsReplySchema,
      handle: async ({ userId, params }) => ({
        versions: await listEarlierNotes(db, userId, params.id)
      })
    }),
    route({
      method: 'delete',
      path: '/clips/:id/note-versions',
      summary: "Erase a clip's earlier notes",
      params: clipParams,
      handle: ({ userId, params }) =>
        withUserLock(db, userId, (tx) => eraseEarlierNotes(tx, userId, [params.id]))
    }),
    route({
      method: 'get',
      path: '/deleted-clips',
      summary: 'List the clips that can still be restored, the last deleted first',
      query: deletedClipsRequestSchema,
      reply: deletedClipsReplySchema,
      handle: ({ userId, query }) => listDeletedClips(db, userId, query.offset)
    }),
    route({
      method: 'delete',
      path: '/deleted-clips/:id',
      summary: 'Erase a deleted clip with its earlier notes, summary and words',
      params: clipParams,
      handle: ({ userId, params }) => eraseDeletedRows(db, userId, params)
    }),
    route({
      method: 'delete',
      path: '/deleted-clips',
      summary: 'Erase every deleted clip and board',
      handle: ({ userId }) => eraseDeletedRows(db, userId)
    })
  ]
}
