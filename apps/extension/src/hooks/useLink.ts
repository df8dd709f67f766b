import { createTitleLookUp } from '@cuepin/backend-client'
import { useLinkField, type LinkField } from '@cuepin/hooks/editor'

const lookUpTitle = createTitleLookUp()

export function useLink(clipId: string): LinkField {
  return useLinkField(clipId, lookUpTitle)
}
