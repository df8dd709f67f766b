import type { YouTubeFacts } from '@cuepin/core'
import type { LinkOptions } from '@cuepin/library'
import { useAccount } from '../account/AccountProvider.tsx'
import type { Toasts } from '../selection/useClipActions.ts'
import { describeLinkChange } from './linkWording.ts'

type SetLink = (clipId: string, link: YouTubeFacts | null, options?: LinkOptions) => Promise<void>

/** Gives, changes or removes a clip's link. It names the clips that moved, and offers Undo. */
export function useSetLink({ showToast, showUndo }: Toasts): SetLink {
  const { clips } = useAccount().library

  return async (clipId, link, options = {}) => {
    const change = await clips.setLink(clipId, link, options)
    if (change.to === change.from) showToast('The link is unchanged')
    else showUndo(describeLinkChange(change), () => clips.undoLinkChange(change))
  }
}
