import { useYouTubeConsent, YOUTUBE_QUESTION } from '@cuepin/features/youtube'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Card, Icon, Page, ScrollingForm, showError, Text, TopBar } from '@/components/ui'

/** The last step of Setup. */
export function ConsentStep(): ReactNode {
  const { setConsent } = useYouTubeConsent()
  const { title, message, yes, no } = YOUTUBE_QUESTION
  const answer = (isGiven: boolean): void => void setConsent(isGiven).catch(showError)

  const footer = (
    <View className="flex-row gap-3">
      <Button label={no} variant="secondary" className="flex-[2]" onPress={() => answer(false)} />
      <Button label={yes} className="flex-[3]" onPress={() => answer(true)} />
    </View>
  )

  return (
    <Page>
      <TopBar title="One more choice" />
      <ScrollingForm footer={footer}>
        <Card>
          <Icon name="file-text" size={28} tone="accent" />
          <Text role="heading" variant="sheet">
            {title}
          </Text>
          <Text tone="quiet">{message}</Text>
        </Card>
      </ScrollingForm>
    </Page>
  )
}
