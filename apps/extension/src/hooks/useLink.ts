import { useLinkField, type LinkField } from '@cuepin/features/links'
import { showToast, showUndo } from '@/components/ui'
import { lookUpTitle } from '@/services/lookUpTitle'

export function useLink(clipId: string): LinkField {
  return useLinkField(clipId, lookUpTitle, { showToast, showUndo })
}
