import type { PushReply, PushRequest } from '@cuepin/core'

/** What the people in a history did, from which follows what they are owed at its end. */
export function createLedger() {
  const clips = new Map()

  return {
    clips,
    added: (id, note) =>
      clips.set(id, {
        owed: new Set([note]),
        replaced: new Set(),
        wasDeleted: false,
        mayGoBack: false
      }),

    wrote: (id, seenNote, note) => {
      const { owed, replaced } = clips.get(id)
      owed.add(note).delete(seenNote)
      replaced.add(seenNote)
    },

    deleted: (id, seenNote) => {
      clips.get(id).wasDeleted = true
      clips.get(id).owed.delete(seenNote)
    },

    /** A deletion that stands erases a clip's notes, and any device's copy may bring it back. */
    answered: ({ changes }: PushRequest, { results }: PushReply) => {
      const held = results.map((result, index) => result.change ?? changes[index])
      for (const { table, rowId, op } of held) {
        if (table !== 'clips' || op !== 'delete') continue
        clips.get(rowId).owed.clear()
        clips.get(rowId).mayGoBack = true
      }
    },

    /** A stamp from the future counts from when it arrives, even if newer edits overtook it. */
    arrivedLate: ({ changes }: PushRequest) => {
      for (const { rowId, payload } of changes) {
        if (payload.noteUpdatedAt > Date.now()) clips.get(rowId).mayGoBack = true
      }
    }
  }
}
