import { reelRoute } from '@cuepin/features/reel'
import type { ClipQuery } from '@cuepin/library'
import { useNavigate } from 'react-router'
import { showError } from '@/components/ui'
import { handOverToPanel, isInPanel } from '@/services/panel'

/** A reel runs in the side panel, where its notes stay in view beside YouTube's player. */
export function usePlayAll(): (query: ClipQuery) => void {
  const navigate = useNavigate()

  return (query) => {
    const route = reelRoute(query)
    if (isInPanel()) void navigate(route)
    else handOverToPanel(route).catch(showError)
  }
}
