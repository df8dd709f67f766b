import { createTitleLookUp } from '@cuepin/backend-client'
import { useLinkField, type LinkField } from '@cuepin/hooks/links'
import { showToast, showUndo } from '@/components/ui'

const lookUpTitle = createTitleLookUp()

export function useLink(clipId: string): LinkField {
  return useLinkField(clipId, lookUpTitle, { showToast, showUndo })
}
