import { useBoards } from '@cuepin/features'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ClipOrderList } from '@/components/boards/ClipOrderList'
import { BackButton, Button, goBack, Page, TopBar } from '@/components/ui'

export default function ClipOrderScreen(): ReactNode {
  const { boardId = '' } = useLocalSearchParams<{ boardId?: string }>()
  const board = useBoards().data?.find(({ id }) => id === boardId)
  return (
    <Page>
      <TopBar title="Reorder clips" subtitle={board?.name} leading={<BackButton />}>
        <Button label="Done" variant="plain" onPress={goBack} />
      </TopBar>
      <ClipOrderList boardId={boardId} />
    </Page>
  )
}
