import { colors } from '@cuepin/theme'
import { DarkTheme, type Theme } from 'expo-router'

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.ink,
    border: colors.line,
    notification: colors.danger
  }
}
