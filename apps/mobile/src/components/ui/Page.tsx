import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface PageProps {
  /** Under a tab, the tab bar already keeps the bottom edge clear. */
  isTab?: boolean
  children: ReactNode
}

export function Page({ isTab, children }: PageProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: isTab ? 0 : bottom,
        paddingLeft: left
      }}
    >
      <View className="flex-1">{children}</View>
    </View>
  )
}
