import { asHtml, asPlainText, type StyledText } from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { PlatformActions } from '../platformActions.ts'

const COPIED_SHOWN_MS = 3000

export interface CopyState {
  copy: (paragraphs: StyledText[] | Promise<StyledText[]>) => void
  /** True for a moment after a copy. */
  isCopied: boolean
}

export function useCopy({ copy, showError }: PlatformActions): CopyState {
  const { mutate, reset, isSuccess } = useMutation({
    mutationFn: async (wanted: StyledText[] | Promise<StyledText[]>) => {
      const paragraphs = await wanted
      // HTML is added only for italics, as a BibTeX entry pasted as HTML loses its line breaks.
      const hasItalics = paragraphs.flat().some(({ isItalic }) => isItalic)
      return copy(asPlainText(paragraphs), hasItalics ? asHtml(paragraphs) : undefined)
    },
    onError: showError
  })

  useEffect(() => {
    if (!isSuccess) return
    const timer = setTimeout(reset, COPIED_SHOWN_MS)
    return () => clearTimeout(timer)
  }, [isSuccess, reset])

  return { copy: mutate, isCopied: isSuccess }
}
