/** What the people in a history did to each row, from which follows what they are owed at its end. */
export function createLedger() {
  const entries = new Map()

  function entryOf(table, id) {
    if (!entries.has(id)) {
      entries.set(id, {
        table,
        /** For each part, the fields that its latest edit set, and when. */
        latestEdits: new Map(),
        /** The row as each device had it that deleted it. */
        deletions: [],
        /** The notes that were written, and that nobody has replaced or deleted knowingly. */
        owedNotes: new Set(),
        /** The words that were pasted last, if any. */
        words: undefined,
        /** Devices drop a deleted row, so what the server then loses of it is gone. */
        mayBeErased: false
      })
    }
    return entries.get(id)
  }

  function edited(table, id, fieldsByPart) {
    for (const [part, fields] of Object.entries(fieldsByPart)) {
      entryOf(table, id).latestEdits.set(part, { fields, at: Date.now() })
    }
  }

  function deletedRowsErased() {
    for (const entry of entries.values()) entry.mayBeErased ||= entry.deletions.length > 0
  }

  return {
    entries,
    edited,
    deletedRowsErased,

    wroteNote: (id, note, replacedNote) => {
      edited('clips', id, { note: { note } })
      entryOf('clips', id).owedNotes.add(note).delete(replacedNote)
    },

    pastedWords: (id, text) => {
      edited('clips', id, { kept: {} })
      entryOf('clips', id).words = text
    },

    deleted: (table, rows) => {
      for (const row of rows) {
        entryOf(table, row.id).deletions.push(row)
        entryOf(table, row.id).owedNotes.delete(row.note)
      }
    },

    /** Earlier notes are on no device, so a restored server does not get them back. */
    serverRestored: () => {
      deletedRowsErased()
      for (const entry of entries.values()) entry.owedNotes.clear()
    }
  }
}
