import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Icon, Text } from '@/components/ui'
import { Logo } from '@/components/ui/Logo'
import { CaptureSketch } from './CaptureSketch'

const POINTS = [
  { icon: 'zap', text: 'One tap over YouTube, and the video plays on' },
  { icon: 'edit-3', text: 'Add a note, a board and a summary' },
  { icon: 'monitor', text: 'Works offline, and syncs to your desktop' }
] as const

export function Introduction(): ReactNode {
  return (
    <ScrollView contentContainerClassName="w-full max-w-md grow self-center px-gutter">
      <View className="h-header flex-row items-center gap-2">
        <Logo size={28} />
        <Text variant="header">Cuepin</Text>
      </View>
      <View className="grow justify-center gap-5 py-3">
        <CaptureSketch />
        <Text role="heading" variant="welcome">
          Keep the moment you are watching
        </Text>
        <View className="gap-3">
          {POINTS.map(({ icon, text }) => (
            <View key={icon} className="flex-row items-center gap-3">
              <Icon name={icon} size={18} tone="accent" />
              <Text tone="quiet" className="flex-1">
                {text}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  )
}
