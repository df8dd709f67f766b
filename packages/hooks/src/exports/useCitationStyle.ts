import { CITATION_STYLES, type CitationStyle } from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { z } from 'zod'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

const KEY = 'citationStyle'

export interface StyleChoice {
  style: CitationStyle
  chooseStyle: (style: CitationStyle) => void
}

/** A paper keeps to one style, so the device remembers the last choice. */
export function useCitationStyle(): StyleChoice {
  const { deviceValues } = useAccount().library
  const remembered = useLibraryQuery([KEY], () => deviceValues.get(KEY, z.enum(CITATION_STYLES)))
  const choosing = useMutation({
    mutationFn: (style: CitationStyle) => deviceValues.set(KEY, style)
  })

  return { style: choosing.variables ?? remembered.data ?? 'APA 7', chooseStyle: choosing.mutate }
}
