import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { DataSection } from '@/components/exports/DataSection'
import { AboutSection } from '@/components/settings/AboutSection'
import { AccountSection, DeleteAccount } from '@/components/settings/AccountSection'
import { CaptureSections } from '@/components/settings/CaptureSections'
import { SyncSection } from '@/components/settings/SyncSection'
import { Page, TopBar } from '@/components/ui'
import { YouTubeSection } from '@/components/youtube/Consent'

export default function SettingsScreen(): ReactNode {
  return (
    <Page isTab>
      <TopBar title="Settings" />
      <ScrollView contentContainerClassName="gap-section px-gutter pb-6 pt-1">
        <CaptureSections />
        <YouTubeSection />
        <SyncSection />
        <DataSection />
        <AboutSection />
        <AccountSection />
        <DeleteAccount />
      </ScrollView>
    </Page>
  )
}
