import {
  useConsentQuestion,
  useYouTubeConsent,
  useYouTubeSwitch,
  YOUTUBE_QUESTION,
  YOUTUBE_SWITCH,
  type ConsentQuestion
} from '@cuepin/features/youtube'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  Icon,
  Page,
  Rows,
  ScrollingForm,
  Section,
  showError,
  SwitchRow,
  Text,
  TopBar
} from '@/components/ui'

export function ConsentDialog({ question }: { question: ConsentQuestion }): ReactNode {
  const { title, message, yes, no } = YOUTUBE_QUESTION
  const answer = (isGiven: boolean): void => void question.answer(isGiven).catch(showError)

  return (
    <ConfirmDialog
      isOpen={question.isOpen}
      title={title}
      message={message}
      actions={[
        { label: yes, onPress: () => answer(true) },
        { label: no, variant: 'secondary', onPress: () => answer(false) }
      ]}
      onCancel={question.close}
    />
  )
}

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

/** Offers the question in the Library, since Setup can be skipped and Sign out erases the answer. */
export function ConsentBanner(): ReactNode {
  const { consent } = useYouTubeConsent()
  const question = useConsentQuestion()
  if (consent !== 'unasked') return null

  const action = {
    label: 'Set up',
    accessibilityLabel: 'Set up links and words',
    onPress: () => question.open()
  }
  return (
    <>
      <Banner icon="file-text" message={YOUTUBE_SWITCH.title} action={action} />
      <ConsentDialog question={question} />
    </>
  )
}

/** The switch in Settings. */
export function YouTubeSection(): ReactNode {
  const access = useYouTubeSwitch()
  if (!access) return null

  return (
    <Section title="YouTube">
      <Rows>
        <SwitchRow
          icon="file-text"
          {...YOUTUBE_SWITCH}
          isOn={access.isOn}
          onChange={(isOn) => void access.change(isOn).catch(showError)}
        />
      </Rows>
      <ConsentDialog question={access.question} />
    </Section>
  )
}
