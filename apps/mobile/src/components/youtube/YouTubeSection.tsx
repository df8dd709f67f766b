import { useYouTubeSwitch, YOUTUBE_SWITCH } from '@cuepin/features/youtube'
import type { ReactNode } from 'react'
import { SwitchRow } from '@/components/settings/SwitchRow'
import { Rows, Section, showError } from '@/components/ui'
import { ConsentDialog } from './ConsentDialog'

export function YouTubeSection(): ReactNode {
  const access = useYouTubeSwitch()
  if (!access) return null

  return (
    <Section title="YouTube">
      <Rows>
        <SwitchRow
          icon="file-text"
          {...YOUTUBE_SWITCH}
          isOn={access.isOn}
          onChange={(isOn) => void access.change(isOn).catch(showError)}
        />
      </Rows>
      <ConsentDialog question={access.question} />
    </Section>
  )
}
