import { useYouTubeSwitch, YOUTUBE_SWITCH } from '@cuepin/features/youtube'
import { Captions } from 'lucide-react'
import type { ReactNode } from 'react'
import { Card, Row, Screen, Section, showError } from '@/components/ui'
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
        <label className="cursor-pointer">
          <Row icon={Captions} {...YOUTUBE_SWITCH}>
            <input
              type="checkbox"
              role="switch"
              className="size-4 focus-visible:outline-offset-2"
              checked={access.isOn}
              onChange={(event) => void access.change(event.target.checked).catch(showError)}
            />
          </Row>
        </label>
      </Card>
      <ConsentDialog question={access.question} />
    </Section>
  )
}
