import { useOverruledDeletions } from '@cuepin/features/deletions'
import type { ReactNode } from 'react'
import { Banner, showError } from '@/components/ui'

export function OverruledBanner(): ReactNode {
  const notice = useOverruledDeletions()
  if (!notice) return null
  const action = { label: 'OK', onPress: () => void notice.dismiss().catch(showError) }
  return <Banner icon="rotate-ccw" tone="warning" message={notice.message} action={action} />
}
