import { CITATION_STYLES, type CitationStyle } from '@cuepin/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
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
  const queryClient = useQueryClient()
  // The query updates a moment late, so a Copy just after a choice would use the old style.
  // React state updates before the next press is handled.
  const [chosen, setChosen] = useState<CitationStyle>()
  const remembered = useLibraryQuery([KEY], () => deviceValues.get(KEY, z.enum(CITATION_STYLES)))
  const remembering = useMutation({
    mutationFn: (style: CitationStyle) => deviceValues.set(KEY, style),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['library', KEY] })
  })

  return {
    style: chosen ?? remembered.data ?? 'APA 7',
    chooseStyle: (style) => {
      setChosen(style)
      remembering.mutate(style)
    }
  }
}
