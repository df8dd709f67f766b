import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Database } from './database/database.ts'

/** What a person has typed in one form and not saved. It stays on the device, and never syncs. */
export interface Draft {
  /** Which form it was typed in. */
  kind: string
  /** What the form was about, such as a clip's id. */
  subject: string
  fields: Record<string, unknown>
}

/** The one owner of a device's drafts. Every form, in every page, shows what it holds. */
export interface DraftStore {
  /** All drafts, with the one that changed last at the end. */
  store: StoreApi<Draft[]>
  list: () => Promise<Draft[]>
  /**
   * Replaces a draft, or removes it if it has no fields. The store changes at once, and keeps the
   * change even if writing it to the disk then fails.
   */
  put: (draft: Draft) => Promise<void>
}

export async function openDraftStore(database: Database): Promise<DraftStore> {
  const stored = await readDrafts(database)
  const store = createStore(() => stored)

  return {
    store,
    list: () => Promise.resolve(store.getState()),
    put: (draft) => {
      store.setState((drafts) => withDraft(drafts, draft), true)
      return writeDraft(database, draft)
    }
  }
}

/** The list as `put` leaves it. */
export function withDraft(drafts: Draft[], draft: Draft): Draft[] {
  const others = drafts.filter(
    ({ kind, subject }) => kind !== draft.kind || subject !== draft.subject
  )
  return isBlank(draft) ? others : [...others, draft]
}

function isBlank({ fields }: Draft): boolean {
  return Object.keys(fields).length === 0
}

async function readDrafts(database: Database): Promise<Draft[]> {
  const rows = await database.read((sqlite) =>
    sqlite.query<Record<keyof Draft, string>>('SELECT * FROM drafts ORDER BY rowid')
  )
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) as Draft['fields'] }))
}

async function writeDraft(database: Database, draft: Draft): Promise<void> {
  const { kind, subject } = draft
  const json = JSON.stringify(draft.fields)
  await database.write((sqlite) =>
    isBlank(draft)
      ? sqlite.query('DELETE FROM drafts WHERE kind = ? AND subject = ?', [kind, subject])
      : sqlite.query('REPLACE INTO drafts VALUES (?, ?, ?)', [kind, subject, json])
  )
}
