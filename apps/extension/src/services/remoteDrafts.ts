import { withDraft, type DraftStore, type Draft } from '@cuepin/library'
import { isEqual } from 'es-toolkit'
import { createStore } from 'zustand/vanilla'

export interface RemoteDrafts extends DraftStore {
  /** Call it whenever the background's drafts may have changed. */
  refresh: () => Promise<void>
}

/**
 * A page's copy of the background's drafts. A field cannot wait for a message before it shows a
 * key, so the page's own changes show at once, and stand until the background has stored them.
 */
export function copyDrafts(background: Pick<DraftStore, 'list' | 'put'>): RemoteDrafts {
  const store = createStore<Draft[]>(() => [])
  const unconfirmed = new Map<string, Draft>()

  async function put(draft: Draft): Promise<void> {
    const key = `${draft.kind} ${draft.subject}`
    unconfirmed.set(key, draft)
    store.setState((drafts) => withDraft(drafts, draft), true)
    await background.put(draft)
    if (unconfirmed.get(key) === draft) unconfirmed.delete(key)
  }

  async function refresh(): Promise<void> {
    let drafts = await background.list()
    for (const draft of unconfirmed.values()) drafts = withDraft(drafts, draft)
    if (!isEqual(drafts, store.getState())) store.setState(drafts, true)
  }

  return { store, list: background.list, put, refresh }
}
