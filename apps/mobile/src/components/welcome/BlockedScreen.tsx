import { BLOCKED_SCREENS } from '@cuepin/features/session'
import { isBlocked, type BlockedPhase } from '@cuepin/session'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Banner, BlankState, LoadingState, Page } from '@/components/ui'
import type { IconName } from '@/components/ui/Icon'
import { useServices, useSessionState } from '@/services/services'
import { SessionActionButton } from './SessionActionButton'

const ICONS: Record<BlockedPhase, IconName> = {
  deleting: 'cloud-off',
  damaged: 'alert-triangle',
  unopened: 'hard-drive',
  otherAccount: 'archive'
}

/** The only screen while the library cannot be used. It names the cause and the ways on. */
export function BlockedScreen(): ReactNode {
  const { session } = useServices()
  const { phase, notice } = useSessionState()
  if (!isBlocked(phase)) return null
  if (phase === 'deleting' && !notice) {
    return (
      <Page>
        <LoadingState message="Deleting your account and data" />
      </Page>
    )
  }

  const { actions, ...wording } = BLOCKED_SCREENS[phase](session)
  return (
    <Page>
      <ScrollView contentContainerClassName="w-full max-w-md grow self-center">
        <BlankState icon={ICONS[phase]} {...wording} />
        <View className="gap-2 px-gutter pb-3">
          {notice && (
            <Banner icon="alert-circle" tone="warning" message={notice} className="mb-1" />
          )}
          {actions.map((action) => (
            <SessionActionButton key={action.label} action={action} />
          ))}
        </View>
      </ScrollView>
    </Page>
  )
}
