import { AccountProvider } from '@cuepin/features'
import { colors } from '@cuepin/theme'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { DarkTheme, ThemeProvider, type Theme } from 'expo-router'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ReadyFileSheet } from '@/components/exports/ReadyFileSheet'
import { BulkEditProgress } from '@/components/library/SelectionControls'
import { ModalHost, ToastHost } from '@/components/ui'
import { useSessionState } from '@/services/services'
import { PaperTheme } from '@/theme/PaperTheme'

export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <SessionScope>
            <PaperTheme>
              {/* Sheets read the account, so their host has to be inside SessionScope. */}
              <ModalHost>
                {children}
                <ReadyFileSheet />
                <BulkEditProgress />
              </ModalHost>
              <ToastHost />
            </PaperTheme>
          </SessionScope>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}

const signedOutQueries = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } }
})

/** Signing in or out mounts the children afresh, so no screen or sheet outlives its account. */
function SessionScope({ children }: { children: ReactNode }): ReactNode {
  const { account } = useSessionState()
  return account ? (
    <AccountProvider account={account}>{children}</AccountProvider>
  ) : (
    <QueryClientProvider client={signedOutQueries}>{children}</QueryClientProvider>
  )
}

const navigationTheme: Theme = {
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
