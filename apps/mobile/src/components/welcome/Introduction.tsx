import { WELCOME } from '@cuepin/features/session'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Icon, Text } from '@/components/ui'
import { Logo } from '@/components/ui/Logo'

const POINTS = [
  { icon: 'zap', text: 'One tap over YouTube, and the video plays on' },
  { icon: 'edit-3', text: WELCOME.aboutNotes },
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
          {WELCOME.headline}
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

const BARS = [22, 34, 28, 48, 62, 78]

/** A picture of the idea: a lecture's slide, the bubble over it, and the moment that was kept. */
function CaptureSketch(): ReactNode {
  return (
    <View aria-hidden className="gap-3 rounded-xl border border-line bg-card p-card">
      <View className="h-24 flex-row items-center justify-between">
        <View className="flex-row items-end gap-2 self-end border-b border-line px-2">
          {BARS.map((height) => (
            <View key={height} className="w-5 rounded-t-sm bg-line" style={{ height }} />
          ))}
        </View>
        <View className="rounded-full bg-accent/15 p-2.5">
          <View className="h-14 w-14 items-center justify-center rounded-full bg-accent">
            <Logo size={28} tone="onAccent" />
          </View>
        </View>
      </View>
      <View className="flex-row items-center gap-1.5 self-center rounded-md bg-raised px-3 py-1.5">
        <Icon name="check" size={16} tone="success" />
        <Text variant="label" tabular>
          12:07–12:37
        </Text>
      </View>
      <View className="flex-row items-center">
        <View className="h-1 flex-1 rounded-full bg-quiet" />
        <View className="h-4 w-16 rounded-sm border-x-4 border-accent bg-accent/30" />
        <View className="h-1 flex-1 rounded-full bg-line" />
      </View>
    </View>
  )
}
