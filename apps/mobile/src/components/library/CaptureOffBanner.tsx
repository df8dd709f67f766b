import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Banner, showError } from '@/components/ui'
import { useServices } from '@/services/services'

export function CaptureOffBanner(): ReactNode {
  const { capture } = useServices()
  const { canCapture, isRunning } = useStore(capture.store)
  if (canCapture && isRunning) return null

  const action = canCapture
    ? { label: 'Start', onPress: () => void capture.setEnabled(true).catch(showError) }
    : { label: 'Set up', onPress: () => router.navigate('/setup') }
  return <Banner icon="alert-triangle" tone="warning" message="Capture is off" action={action} />
}
