import { colors } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { MD3DarkTheme, PaperProvider, type MD3Theme, type ProviderProps } from 'react-native-paper'
import { Icon, type IconName } from '@/components/ui/Icon'

const theme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: {
    ...MD3DarkTheme.fonts,
    labelLarge: { ...MD3DarkTheme.fonts.labelLarge, fontWeight: '600', letterSpacing: 0 }
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.onAccent,
    secondaryContainer: colors.accent,
    onSecondaryContainer: colors.onAccent,
    background: colors.page,
    onBackground: colors.ink,
    surface: colors.card,
    onSurface: colors.ink,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.quiet,
    surfaceDisabled: colors.raised,
    outline: colors.line,
    outlineVariant: colors.line,
    error: colors.danger,
    onError: colors.onAccent,
    backdrop: 'rgba(0, 0, 0, 0.6)'
  }
}

const settings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />
}

/** Gives Paper's controls Cuepin's colours, and Feather's icons in place of Material's. */
export function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <PaperProvider theme={theme} settings={settings}>
      {children}
    </PaperProvider>
  )
}
