import { settingsSchema, type Settings } from '@cuepin/core'
import { useAccount } from '@cuepin/features'
import { capitalize } from 'es-toolkit'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { BUBBLE_SIZES } from '@/capture/placement'
import { BubbleCircle } from '@/components/bubble/BubbleCircle'
import {
  ChoiceRow,
  Row,
  Rows,
  RowValue,
  Sheet,
  showError,
  SwitchRow,
  type IconName
} from '@/components/ui'
import { useServices } from '@/services/services'

export function BubbleRows({ settings }: { settings: Settings }): ReactNode {
  const { capture } = useServices()
  const { canCapture, permissions } = useStore(capture.store)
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
      <FlagRow
        flag="onlyWithVideo"
        icon="eye"
        title="Only while a video is open"
        detail="Hides the bubble the rest of the time"
      />
      <BubbleSizeRow size={settings.bubbleSize} />
      <FlagRow
        flag="saveOnTap"
        icon="zap"
        title="Save on tap"
        detail="Skips the card, and offers Undo"
      />
      <FlagRow
        flag="otherPlayers"
        icon="play-circle"
        title="Other YouTube players"
        detail="NewPipe, LibreTube and renamed builds of YouTube's app"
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

interface FlagRowProps {
  flag: 'onlyWithVideo' | 'saveOnTap' | 'otherPlayers'
  icon: IconName
  title: string
  detail: string
}

/** A switch that belongs to this phone, and does not sync. */
function FlagRow({ flag, ...row }: FlagRowProps): ReactNode {
  const { flags } = useServices()
  const isOn = useStore(flags, (state) => state[flag])
  return <SwitchRow {...row} isOn={isOn} onChange={(value) => flags.setState({ [flag]: value })} />
}

/** The bubble hides while Cuepin is in front, so each choice is drawn at its real size. */
function BubbleSizeRow({ size }: { size: Settings['bubbleSize'] }): ReactNode {
  const { library } = useAccount()
  const [isOpen, setIsOpen] = useState(false)
  const close = (): void => setIsOpen(false)

  return (
    <>
      <Row
        icon="maximize-2"
        title="Bubble size"
        trailing={<RowValue value={capitalize(size)} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Bubble size" isOpen={isOpen} onClose={close}>
        <Rows>
          {settingsSchema.shape.bubbleSize.options.map((bubbleSize) => (
            <ChoiceRow
              key={bubbleSize}
              title={capitalize(bubbleSize)}
              leading={
                <View className="items-center" style={{ width: BUBBLE_SIZES.large }}>
                  <BubbleCircle size={BUBBLE_SIZES[bubbleSize]} />
                </View>
              }
              isChosen={bubbleSize === size}
              onPress={() => void library.settings.edit({ bubbleSize }).then(close, showError)}
            />
          ))}
        </Rows>
      </Sheet>
    </>
  )
}
