import { colors, fontSizes, spacing } from '@cuepin/theme'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui'

const TABS = [
  { name: 'index', title: 'Library', icon: 'film' },
  { name: 'boards', title: 'Boards', icon: 'folder' },
  { name: 'settings', title: 'Settings', icon: 'settings' }
] as const

export default function TabsLayout(): ReactNode {
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.quiet,
        tabBarStyle: { height: spacing.tab + bottom, elevation: 0 },
        tabBarLabelStyle: { fontSize: fontSizes.badge, fontWeight: '600' }
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} tone={focused ? 'accent' : 'quiet'} />
            )
          }}
        />
      ))}
    </Tabs>
  )
}
