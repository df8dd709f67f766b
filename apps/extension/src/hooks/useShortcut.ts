import { useQuery } from '@tanstack/react-query'
import { readCustomShortcut } from '@/services/customShortcut'

/** The keys that capture. */
export function useShortcut(): string {
  const { data: customShortcut } = useQuery({
    queryKey: ['customShortcut'],
    queryFn: readCustomShortcut,
    refetchOnWindowFocus: true
  })
  return customShortcut || 'Alt+C'
}
