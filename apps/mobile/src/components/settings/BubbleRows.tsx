import type { Settings } from '@cuepin/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Row, Rows, showError } from '@/components/ui'
import { useServices } from '@/services/services'
import { BubbleSizeRow } from './BubbleSizeRow'
import { RowValue } from './RowValue'
import { SwitchRow } from './SwitchRow'

export function BubbleRows({ settings }: { settings: Settings }): ReactNode {
  const { capture, flags } = useServices()
  const { canCapture, permissions } = useStore(capture.store)
  const { saveOnTap, onlyWithVideo, otherPlayers } = useStore(flags)
  const missing = Object.values(permissions).filter((isGranted) => !isGranted).length

  function switchBubble(isOn: boolean): void {
    capture.setEnabled(isOn).catch(showError)
    if (!canCapture) router.push('/setup')
  }

  return (
    <Rows>
      <SwitchRow
        icon="disc"
        title="Show the bubble"
        detail={canCapture ? 'Over other apps, and not over Cuepin' : 'Needs permissions first'}
        isOn={canCapture && settings.bubbleEnabled}
        onChange={switchBubble}
      />
      <SwitchRow
        icon="eye"
        title="Only while a video is open"
        detail="Hides the bubble the rest of the time"
        isOn={onlyWithVideo}
        onChange={(isOn) => flags.setState({ onlyWithVideo: isOn })}
      />
      <BubbleSizeRow size={settings.bubbleSize} />
      <SwitchRow
        icon="zap"
        title="Save on tap"
        detail="Skips the card, and offers Undo"
        isOn={saveOnTap}
        onChange={(isOn) => flags.setState({ saveOnTap: isOn })}
      />
      <SwitchRow
        icon="play-circle"
        title="Other YouTube players"
        detail="NewPipe, LibreTube and renamed builds of YouTube's app"
        isOn={otherPlayers}
        onChange={(isOn) => flags.setState({ otherPlayers: isOn })}
      />
      <Row
        icon="shield"
        title="Permissions"
        trailing={
          missing > 0 ? (
            <RowValue value={`${missing} missing`} tone="warning" />
          ) : (
            <RowValue value="All granted" />
          )
        }
        onPress={() => router.push('/setup')}
      />
    </Rows>
  )
}
