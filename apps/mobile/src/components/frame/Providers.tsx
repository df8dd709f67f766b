import { AccountProvider } from '@cuepin/features'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ReadyFileSheet } from '@/components/exports/ReadyFileSheet'
import { BulkEditProgress } from '@/components/library/BulkEditProgress'
import { UiProvider } from '@/components/ui/UiProvider'
import { useSessionState } from '@/hooks/useSessionState'
import { navigationTheme } from '@/theme/navigationTheme'

export function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <SessionScope>
            <UiProvider>
              {children}
              <ReadyFileSheet />
              <BulkEditProgress />
            </UiProvider>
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
