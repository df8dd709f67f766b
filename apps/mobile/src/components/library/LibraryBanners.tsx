import { useOverruledDeletions } from '@cuepin/features/deletions'
import { useMissingLinks } from '@cuepin/features/links'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { ContinueEditing } from '@/components/drafts/ContinueEditing'
import { Banner, showError } from '@/components/ui'
import { ConsentBanner } from '@/components/youtube/Consent'
import { useServices } from '@/services/services'

/** What needs the person's attention, above the Library's list. */
export function LibraryBanners(): ReactNode {
  return (
    <View className="gap-2.5 px-gutter">
      <CaptureOffBanner />
      <ConsentBanner />
      <OverruledBanner />
      <MissingLinksBanner />
      <ContinueEditing />
      {/* This empty view puts a gap under the last banner, and takes no room if there is none. */}
      <View />
    </View>
  )
}

function CaptureOffBanner(): ReactNode {
  const { capture } = useServices()
  const { canCapture, isRunning } = useStore(capture.store)
  if (canCapture && isRunning) return null

  const action = canCapture
    ? { label: 'Start', onPress: () => void capture.setEnabled(true).catch(showError) }
    : { label: 'Set up', onPress: () => router.navigate('/setup') }
  return <Banner icon="alert-triangle" tone="warning" message="Capture is off" action={action} />
}

/** Says that something deleted here is back, because another device had changed it. */
function OverruledBanner(): ReactNode {
  const notice = useOverruledDeletions()
  if (!notice) return null
  const action = { label: 'OK', onPress: () => void notice.dismiss().catch(showError) }
  return <Banner icon="rotate-ccw" tone="warning" message={notice.message} action={action} />
}

function MissingLinksBanner(): ReactNode {
  const { label } = useMissingLinks()
  if (!label) return null
  const action = { label: 'Find links', onPress: () => router.navigate('/find-links') }
  return <Banner icon="link" message={label} action={action} />
}
