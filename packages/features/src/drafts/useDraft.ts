import type { Draft } from '@cuepin/library'
import { pickBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { findFields, parseFields, type DraftFields, type DraftKind } from './draftKinds.ts'

export const DRAFT_IS_BACK = 'Your unsaved changes from last time are back.'

type Fields = Draft['fields']

export interface FormDraft<Changes, Saved> {
  /** What the form shows: the saved values, with the person's changes over them. */
  values: Saved & Changes
  changes: Changes
  hasChanges: boolean
  /** The form opened with changes from an earlier visit, and they have not been touched since. */
  isResumed: boolean
  /** A field that is given its saved value is no longer a change. */
  change: (fields: Changes) => void
  /** Forgets the changes that a save has stored. What was typed during the save stays. */
  markSaved: (saved: Changes) => void
  discard: () => void
}

/** A form's unsaved changes. They outlive the process, and every open page shows the same ones. */
export function useDraft<Kind extends DraftKind, Saved extends DraftFields<Kind>>(
  kind: Kind,
  subject: string,
  saved: Saved
): FormDraft<DraftFields<Kind>, Saved> {
  const { drafts } = useAccount().library
  const stored = useStore(drafts.store, (all) => findFields(all, kind, subject))
  const [storedAtFirst] = useState(stored)
  const changes = useMemo(() => parseFields(kind, stored), [kind, stored])
  const hasChanges = stored !== undefined

  // Read from the store and not from this render, so that two changes in one event both count.
  const latest = (): Fields => findFields(drafts.store.getState(), kind, subject) ?? {}

  function put(fields: Fields): void {
    // If the disk refuses, the changes are still on screen, and saving them will report the fault.
    drafts.put({ kind, subject, fields }).catch(() => {})
  }

  return {
    values: { ...saved, ...changes },
    changes,
    hasChanges,
    isResumed: hasChanges && stored === storedAtFirst,
    change: (fields) => put(differences({ ...latest(), ...fields }, saved)),
    markSaved: (fields) => put(differences(latest(), fields)),
    discard: () => put({})
  }
}

/** For a sheet or dialog, which opens by itself if a draft was left in it. */
export function useHasDraft(kind: DraftKind, subject: string): boolean {
  return useDraft(kind, subject, {}).hasChanges
}

/** The fields whose values differ from those in `from`. */
function differences(fields: Fields, from: Fields): Fields {
  return pickBy(fields, (value, name) => value !== from[name])
}
