import type { ServerFeatures } from '@cuepin/core'
import { useQuery } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useIsOnline } from '../account/useIsOnline.ts'

/** Everything counts as switched on until the server says otherwise. */
export function useServerFeatures(): ServerFeatures {
  const { backend } = useAccount()
  const features = useQuery({
    queryKey: ['serverFeatures'],
    queryFn: () => backend.summaries.features(),
    enabled: useIsOnline()
  })
  return features.data ?? { summaries: true, youtube: true }
}
