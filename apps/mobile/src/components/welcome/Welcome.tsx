import { describeError } from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Banner, Button, Page, Text } from '@/components/ui'
import { useSessionState } from '@/hooks/useSessionState'
import { useServices } from '@/services/services'
import { Introduction } from './Introduction'
import { ServerSheet } from './ServerSheet'

interface WelcomeProps {
  /** Why the last sign-in failed or ended. */
  notice: string | null
}

export function Welcome({ notice }: WelcomeProps): ReactNode {
  const { session, browser } = useServices()
  const { serverUrl } = useSessionState()
  const [isChoosingServer, setIsChoosingServer] = useState(false)
  const signIn = useMutation({
    mutationFn: async () => browser.openSignIn(await session.beginSignIn(browser.signInReturnUrl))
  })
  const problem = signIn.error ? describeError(signIn.error) : notice

  function chooseServer(): void {
    signIn.reset()
    setIsChoosingServer(true)
  }

  return (
    <Page>
      <Introduction />
      <View className="w-full max-w-md self-center px-gutter pt-2">
        {problem && !signIn.isPending ? (
          <Banner
            icon="alert-circle"
            tone="danger"
            message={problem}
            action={{ label: 'Retry', onPress: () => signIn.mutate() }}
            className="mb-3"
          />
        ) : null}
        <Button
          label="Sign in / Create account"
          loading={signIn.isPending}
          onPress={serverUrl ? () => signIn.mutate() : chooseServer}
        />
        <View className="flex-row items-center justify-center py-1">
          <Text variant="meta" tone="quiet" numberOfLines={1} className="shrink">
            Server: {serverUrl.replace('https://', '') || 'none yet'}
          </Text>
          <Button
            label="Change"
            accessibilityLabel="Change server"
            variant="plain"
            onPress={chooseServer}
          />
        </View>
      </View>
      <ServerSheet isOpen={isChoosingServer} onClose={() => setIsChoosingServer(false)} />
    </Page>
  )
}
