import {
  idSchema,
  noteVersionsReplySchema,
  pullReplySchema,
  pullRequestSchema,
  pushReplySchema,
  pushRequestSchema,
  rowKeySchema,
  rowReplySchema,
  SYNC_LIMITS
} from '@cuepin/core'
import { z } from 'zod'
import { withUserLock } from '../account/userLock.ts'
import type { Database } from '../database/database.ts'
import { route, type Route } from '../http/route.ts'
import { eraseEarlierNotes, listEarlierNotes } from './earlierNotes.ts'
import { findChange } from './libraryRows.ts'
import { pull } from './pull.ts'
import { push, type AfterPush } from './push.ts'

const clipParams = z.object({ id: idSchema })

export function syncRoutes(db: Database, afterPush: AfterPush): Route[] {
  return [
    route({
      method: 'post',
      path: '/sync/push',
      summary: "Merge a device's changes into the library",
      body: pushRequestSchema,
      bodyBytes: SYNC_LIMITS.pushBytes,
      reply: pushReplySchema,
      refusals: { 413: 'The changes, or the rows that they change, are too large. Send fewer.' },
      handle: ({ userId, body }) => push(db, userId, body.changes, afterPush)
    }),
    route({
      method: 'get',
      path: '/sync/pull',
      summary: 'Get the next page of rows that have changed',
      query: pullRequestSchema,
      reply: pullReplySchema,
      handle: ({ userId, query }) => pull(db, userId, query)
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
    })
  ]
}
