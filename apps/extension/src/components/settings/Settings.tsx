import type { ReactNode } from 'react'
import { DataSection } from '@/components/exports/DataSection'
import { Screen } from '@/components/ui'
import { YouTubeSection } from '@/components/youtube/YouTubeSection'
import { AccountSection } from './AccountSection'
import { CaptureSection } from './CaptureSection'
import { DeleteAccount } from './DeleteAccount'
import { SyncSection } from './SyncSection'

export function Settings(): ReactNode {
  return (
    <Screen title="Settings">
      <SyncSection />
      <CaptureSection />
      <YouTubeSection />
      <DataSection />
      <AccountSection />
      <DeleteAccount />
    </Screen>
  )
}
