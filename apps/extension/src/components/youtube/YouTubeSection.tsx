import { useYouTubeSwitch, YOUTUBE_SWITCH } from '@cuepin/features/youtube'
import { Captions } from 'lucide-react'
import type { ReactNode } from 'react'
import { Card, Row, Section, showError } from '@/components/ui'
import { ConsentDialog } from './ConsentDialog'

export function YouTubeSection(): ReactNode {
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
