import type { ClipList } from '@cuepin/core'
import {
  previewRow,
  useImportPreview,
  type PreviewRow,
  type ImportPreviewState
} from '@cuepin/features/imports'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { VideoCard } from '@/components/addClip/VideoCard'
import { BoardField } from '@/components/boards/BoardField'
import { ProgressRow } from '@/components/exports/ProgressRow'
import { LinkInput } from '@/components/links/LinkInput'
import {
  Button,
  FieldError,
  LongList,
  Rows,
  showToast,
  showUndo,
  Tabs,
  Text
} from '@/components/ui'
import { useServices } from '@/services/services'

interface ImportPreviewProps {
  list: ClipList
  firstBoardId: string | null
  onImported: (boardId: string | null) => void
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { lookUpTitle } = useServices()
  const preview = useImportPreview({ ...props, lookUpTitle, showToast, showUndo })

  return (
    <>
      <LongList
        data={preview.items}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<Choices preview={preview} />}
        renderItem={({ item }) => <ItemRow {...previewRow(item, preview.link === null)} />}
      />
      <View className="gap-2 border-t border-line px-gutter py-3">
        <FieldError message={preview.problem} />
        {preview.progress ? (
          <Rows>
            <ProgressRow {...preview.progress} />
          </Rows>
        ) : (
          <Button
            label={preview.confirmLabel}
            disabled={!preview.canConfirm}
            onPress={preview.confirm}
          />
        )}
      </View>
    </>
  )
}

function Choices({ preview }: { preview: ImportPreviewState }): ReactNode {
  const { link, video, tabs } = preview
  return (
    <View className="gap-3 px-gutter pb-2 pt-1">
      {link && (
        <LinkInput
          label="Video link"
          value={link.text}
          hint={link.hint}
          error={link.problem}
          onChangeText={link.type}
        />
      )}
      {video.link && video.facts.title !== '' && (
        <VideoCard {...video.facts} youtubeVideoId={video.link.videoId} placeholder="" />
      )}
      <BoardField boardId={preview.boardId} onChange={preview.chooseBoard} />
      <View className="gap-1">
        {tabs.length > 1 && <Tabs tabs={tabs} chosen={preview.tab} onChange={preview.chooseTab} />}
        <Text aria-live="polite" variant="meta" tone="quiet">
          {preview.explanation}
        </Text>
      </View>
    </View>
  )
}

function ItemRow({ range, text, detail }: PreviewRow): ReactNode {
  return (
    <View accessible className="mx-gutter flex-row gap-3 border-t border-line py-2.5">
      {range && (
        <Text variant="label" tone="accentSoft" tabular className="min-w-24">
          {range}
        </Text>
      )}
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2}>{text}</Text>
        {detail !== '' && (
          <Text
            variant="meta"
            tone={range ? 'quiet' : 'warning'}
            numberOfLines={range ? 1 : undefined}
          >
            {detail}
          </Text>
        )}
      </View>
    </View>
  )
}
