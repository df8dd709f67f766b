import { useYouTubeConsent } from '@cuepin/features/youtube'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import {
  BackButton,
  BlankState,
  Button,
  goBack,
  Page,
  ScrollingForm,
  showError,
  Text,
  TopBar
} from '@/components/ui'
import { ConsentStep } from '@/components/youtube/Consent'
import { useBubbleHint } from '@/hooks/useBubbleHint'
import { useServices } from '@/services/services'
import { PermissionCard, PERMISSIONS, RestrictedSettingsHelp } from './Permissions'

export function SetupScreen(): ReactNode {
  const { capture, flags } = useServices()
  const { canCapture, isRunning } = useStore(capture.store)
  const isFirstRun = useStore(flags, ({ setupDone }) => !setupDone)
  const { consent } = useYouTubeConsent()
  const [cameWithoutPermissions] = useState(!canCapture)
  const [isFinished, setIsFinished] = useState(false)

  function skip(): void {
    flags.setState({ setupDone: true })
    goBack()
  }

  async function finish(): Promise<void> {
    if (isFirstRun) {
      await capture.setEnabled(true)
      setIsFinished(true)
      flags.setState({ setupDone: true })
    } else if (cameWithoutPermissions && isRunning) {
      setIsFinished(true)
    } else {
      // Only the first run switches the bubble on, since later the person may have stopped it.
      goBack()
    }
  }

  if (isFinished) return consent === 'unasked' ? <ConsentStep /> : <BubbleIsOn />

  const footer = (
    <View className="flex-row gap-3">
      <Button label="Skip" variant="secondary" className="flex-1" onPress={skip} />
      <Button
        label="Continue"
        className="flex-[2]"
        disabled={!canCapture}
        onPress={() => void finish().catch(showError)}
      />
    </View>
  )

  return (
    <Page>
      <TopBar title="Set up capture" leading={!isFirstRun && <BackButton />} />
      <ScrollingForm footer={footer}>
        <View className="gap-3">
          <Text tone="quiet">
            The bubble needs the first two. Without them, you can still share or paste links.
          </Text>
          {PERMISSIONS.map((guide) => (
            <PermissionCard key={guide.permission} {...guide} />
          ))}
          {!canCapture && <RestrictedSettingsHelp />}
        </View>
      </ScrollingForm>
    </Page>
  )
}

/** The end of Setup. The bubble hides while Cuepin is in front, so nothing else shows that it is on. */
function BubbleIsOn(): ReactNode {
  const { whenItShows, openYouTube } = useBubbleHint()

  function goToLibrary(): void {
    router.dismissTo('/')
  }

  function leaveForYouTube(): void {
    goToLibrary()
    openYouTube()
  }

  return (
    <Page>
      <ScrollView contentContainerClassName="grow">
        <BlankState
          icon="check-circle"
          title="The bubble is on"
          message={`${whenItShows} Play a video and tap the bubble to keep the moment.`}
          action={{ label: 'Open YouTube', onPress: leaveForYouTube }}
        >
          <Button label="Go to the Library" variant="plain" onPress={goToLibrary} />
        </BlankState>
      </ScrollView>
    </Page>
  )
}
