import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { pickBy } from 'es-toolkit'
import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'

export const DRAFT_IS_BACK = 'Your unsaved changes from last time are back.'

/** The fields of a form that the person has changed and not saved. */
export type KeptDraft<Fields> = StoreApi<Partial<Fields>>

/** Opens a draft as it was left. Each change is written to the device, to outlive the process. */
export function useKeptDraft<Fields>(
  key: string,
  schema: z.ZodType<Partial<Fields>>
): UseQueryResult<KeptDraft<Fields>> {
  const { deviceValues } = useAccount().library

  async function open(): Promise<KeptDraft<Fields>> {
    const left = await deviceValues.get(key, schema)
    const store = createStore<Partial<Fields>>(() => left ?? {})
    store.subscribe((draft) => {
      void (isBlank(draft) ? deviceValues.remove(key) : deviceValues.set(key, draft))
    })
    return store
  }

  return useQuery({ queryKey: ['draft', key], queryFn: open, staleTime: Infinity })
}

export function isBlank(draft: object): boolean {
  return Object.keys(draft).length === 0
}

export function differences<Fields extends object>(
  draft: Fields,
  from: Record<string, unknown>
): Partial<Fields> {
  return pickBy(draft, (value, field) => value !== from[field])
}
