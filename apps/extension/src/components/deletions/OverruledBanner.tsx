import { useOverruledDeletions } from '@cuepin/features/deletions'
import type { ReactNode } from 'react'
import { Banner, Button, showError } from '@/components/ui'

export function OverruledBanner(): ReactNode {
  const notice = useOverruledDeletions()
  if (!notice) return null

  return (
    <div className="px-card pt-2.5">
      <Banner>
        <span className="min-w-0 flex-1 break-words">{notice.message}</span>
        <Button variant="plain" onClick={() => void notice.dismiss().catch(showError)}>
          OK
        </Button>
      </Banner>
    </div>
  )
}
