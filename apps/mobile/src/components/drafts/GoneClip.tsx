import {
  CLIP_IS_GONE,
  DISCARD_DRAFT,
  RESTORE_THE_CLIP,
  useDeletedClipDraft
} from '@cuepin/features/drafts'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import {
  Banner,
  BlankState,
  Button,
  Card,
  ConfirmDialog,
  FieldError,
  goBack,
  showError,
  showToast,
  Text
} from '@/components/ui'
import { useServices } from '@/services/services'

/** Takes a deleted clip's place, and offers back what was typed for it. */
export function GoneClip({ clipId }: { clipId: string }): ReactNode {
  const { clipboard } = useServices()
  const draft = useDeletedClipDraft(clipId)
  const [isAsking, setIsAsking] = useState(false)
  if (!draft) {
    return (
      <BlankState icon="film" {...CLIP_IS_GONE} action={{ label: 'Go back', onPress: goBack }} />
    )
  }

  const copy = (): void =>
    void clipboard.copy(draft.text).then(() => showToast('Text copied'), showError)
  const discard = (): void => void draft.discard().then(goBack, showError)

  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-3">
        <Banner icon="trash-2" tone="warning" message={draft.message} />
        <Card>
          <Text selectable variant="lead">
            {draft.text}
          </Text>
        </Card>
      </ScrollView>
      <View className="gap-2 px-gutter py-2">
        <FieldError message={draft.problem} />
        <Button label={RESTORE_THE_CLIP} loading={draft.isRestoring} onPress={draft.restoreClip} />
        <Button label="Copy text" icon="copy" variant="secondary" onPress={copy} />
        <Button label="Discard text" variant="plainDanger" onPress={() => setIsAsking(true)} />
      </View>
      <ConfirmDialog
        isOpen={isAsking}
        {...DISCARD_DRAFT}
        actions={[{ label: DISCARD_DRAFT.confirmLabel, variant: 'danger', onPress: discard }]}
        onCancel={() => setIsAsking(false)}
      />
    </>
  )
}
