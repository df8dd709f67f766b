import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Switch } from 'react-native-paper'
import { haptics, Row, type IconName } from '@/components/ui'

interface SwitchRowProps {
  icon: IconName
  title: string
  detail: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  function toggle(): void {
    haptics.tick()
    onChange(!isOn)
  }

  const picture = (
    <View aria-hidden className="pointer-events-none">
      <Switch value={isOn} />
    </View>
  )
  return <Row role="switch" aria-checked={isOn} trailing={picture} onPress={toggle} {...row} />
}
