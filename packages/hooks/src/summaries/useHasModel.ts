import { useQuery } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useIsOnline } from '../account/useIsOnline.ts'

/** A server counts as having a model until it says otherwise. */
export function useHasModel(): boolean {
  const { backend } = useAccount()
  const features = useQuery({
    queryKey: ['serverFeatures'],
    queryFn: () => backend.summaries.features(),
    enabled: useIsOnline()
  })
  return features.data?.summaries ?? true
}
