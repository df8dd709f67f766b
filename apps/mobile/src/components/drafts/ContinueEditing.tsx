import { watchLink } from '@cuepin/core'
import { DISCARD_DRAFT, useContinueEditing, useDraftRow } from '@cuepin/features/drafts'
import type { Draft } from '@cuepin/library'
import { router, type Href } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { ConfirmDialog, Icon, IconButton, Rows, Section, showError, Text } from '@/components/ui'

/** Leads back to what was typed and not saved. */
export function ContinueEditing(): ReactNode {
  const { title, total, drafts } = useContinueEditing()
  if (drafts.length === 0) return null

  const count = (
    <Text variant="meta" tone="quiet">
      {total}
    </Text>
  )
  return (
    <Section title={title} trailing={count}>
      <Rows>
        {drafts.map((draft) => (
          <DraftRow key={`${draft.kind} ${draft.subject}`} draft={draft} />
        ))}
      </Rows>
    </Section>
  )
}

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { title, detail, resume, discard } = useDraftRow(draft)
  const [isAsking, setIsAsking] = useState(false)

  async function open(): Promise<void> {
    router.navigate(routeOf(await resume()))
  }

  return (
    <View className="flex-row items-center border-t border-line pr-1">
      <Pressable
        role="button"
        aria-label={`Continue editing ${title}. ${detail}`}
        className="min-h-row flex-1 flex-row items-center gap-3 py-2 pl-card active:bg-raised"
        onPress={() => void open().catch(showError)}
      >
        <Icon name="edit-3" tone="accent" />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Pressable>
      <IconButton icon="x" label="Discard draft" tone="quiet" onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        {...DISCARD_DRAFT}
        actions={[
          {
            label: DISCARD_DRAFT.confirmLabel,
            variant: 'danger',
            onPress: () => void discard().catch(showError)
          }
        ]}
        onCancel={() => setIsAsking(false)}
      />
    </View>
  )
}

function routeOf({ kind, subject }: Pick<Draft, 'kind' | 'subject'>): Href {
  if (kind === 'clipList') return '/import'
  if (kind === 'videoDetails') return `/video/${subject}`
  if (kind === 'newClip') {
    // The subject of a new clip is the id of the video that was shared, if one was.
    return { pathname: '/add-clip', params: subject ? { sharedLink: watchLink(subject) } : {} }
  }
  return `/clip/${subject}`
}
