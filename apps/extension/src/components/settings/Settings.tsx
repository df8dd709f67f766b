import { useYouTubeSwitch, YOUTUBE_SWITCH } from '@cuepin/features/youtube'
import { Captions } from 'lucide-react'
import type { ReactNode } from 'react'
import { Card, Screen, Section, showError, SwitchRow } from '@/components/ui'
import { ConsentDialog } from '@/components/youtube/ConsentDialog'
import { AccountSection, DeleteAccount } from './AccountSection'
import { CaptureSection } from './CaptureSection'
import { DataSection } from './DataSection'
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

function YouTubeSection(): ReactNode {
  const access = useYouTubeSwitch()
  if (!access) return null

  return (
    <Section title="YouTube">
      <Card>
        <SwitchRow
          icon={Captions}
          {...YOUTUBE_SWITCH}
          isOn={access.isOn}
          onChange={(isOn) => void access.change(isOn).catch(showError)}
        />
      </Card>
      <ConsentDialog question={access.question} />
    </Section>
  )
}
