import { describeError } from '@cuepin/core'
import { describeKeptLibrary, WELCOME } from '@cuepin/features/session'
import type { StoredLibrary } from '@cuepin/session'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Banner, Button, Page, Text } from '@/components/ui'
import { useServices, useSessionState } from '@/services/services'
import { Introduction } from './Introduction'
import { ServerSheet } from './ServerSheet'
import { SessionActionButton } from './SessionActionButton'

export function WelcomeScreen(): ReactNode {
  const { session, browser } = useServices()
  const { serverUrl, notice, offersRetry, keptLibraries } = useSessionState()
  const [isChoosingServer, setIsChoosingServer] = useState(false)
  const signIn = useMutation({
    mutationFn: async () => browser.openSignIn(await session.beginSignIn(browser.signInReturnUrl))
  })
  const problem = signIn.error ? describeError(signIn.error) : notice
  const retry = { label: 'Retry', onPress: () => signIn.mutate() }
  const canRetry = signIn.isError || offersRetry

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
            tone={canRetry ? 'danger' : 'accent'}
            message={problem}
            action={canRetry ? retry : undefined}
            className="mb-3"
          />
        ) : null}
        {keptLibraries.map((library) => (
          <KeptLibrary key={`${library.serverUrl} ${library.email}`} library={library} />
        ))}
        <Button
          label={WELCOME.signIn}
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

function KeptLibrary({ library }: { library: StoredLibrary }): ReactNode {
  const { message, erase } = describeKeptLibrary(library, useServices().session)
  return (
    <View className="mb-3 flex-row items-center rounded-lg border border-line bg-card pl-3">
      <View className="flex-1 py-2">
        <Text variant="meta" tone="quiet">
          {message}
        </Text>
      </View>
      <SessionActionButton action={erase} />
    </View>
  )
}
