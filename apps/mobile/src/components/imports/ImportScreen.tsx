import { idSchema } from '@cuepin/core'
import { CHOOSE_A_FILE } from '@cuepin/features/exports'
import {
  IMPORT_CLIPS,
  LIST_FIELD,
  useImport,
  WHAT_IS_READ,
  type ImportForm
} from '@cuepin/features/imports'
import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ProgressRow } from '@/components/exports/ProgressRow'
import {
  BackButton,
  Banner,
  Button,
  IconButton,
  Page,
  Row,
  Rows,
  ScrollingForm,
  Section,
  showError,
  Text,
  TextField,
  TopBar
} from '@/components/ui'
import { useBackPress } from '@/hooks/useBackPress'
import { usePlatformActions } from '@/hooks/usePlatformActions'
import { haptics } from '@/lib/haptics'
import { useServices } from '@/services/services'
import { ImportPreview } from './ImportPreview'

export function ImportScreen(): ReactNode {
  const { boardId } = useLocalSearchParams()
  const form = useImport(usePlatformActions())
  const { list, closePreview } = form
  useBackPress(useIsFocused() && list !== undefined, closePreview)

  function showImported(chosenBoardId: string | null): void {
    form.finish()
    haptics.confirm()
    router.dismissTo(chosenBoardId ? `/board/${chosenBoardId}` : '/')
  }

  const back = list ? (
    <IconButton icon="arrow-left" label="Back" onPress={closePreview} />
  ) : (
    <BackButton />
  )
  return (
    <Page>
      <TopBar title={IMPORT_CLIPS.title} leading={back} />
      {list ? (
        <ImportPreview
          list={list}
          firstBoardId={idSchema.safeParse(boardId).data ?? null}
          onImported={showImported}
        />
      ) : (
        <ListForm form={form} />
      )}
    </Page>
  )
}

function ListForm({ form }: { form: ImportForm }): ReactNode {
  const { clipboard } = useServices()
  const { text, read, progress, problem } = form
  const footer = progress ? (
    <Rows>
      <ProgressRow {...progress} />
    </Rows>
  ) : (
    <Button label="Preview" disabled={text.trim() === ''} onPress={() => read(text)} />
  )

  return (
    <ScrollingForm footer={footer}>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          icon="clipboard"
          label="Paste"
          onPress={() => void clipboard.paste().then(read, showError)}
        />
        <Button
          className="flex-1"
          variant="secondary"
          icon="file"
          label={CHOOSE_A_FILE}
          onPress={form.chooseFile}
        />
      </View>
      {problem && <Banner icon="alert-circle" tone="danger" message={problem} />}
      <TextField
        {...LIST_FIELD}
        multiline
        autoCorrect={false}
        style={{ height: 160 }}
        value={text}
        onChangeText={form.type}
      />
      <Section title={WHAT_IS_READ.title}>
        <Rows>
          {WHAT_IS_READ.kinds.map((kind) => (
            <Row key={kind.title} {...kind} />
          ))}
        </Rows>
        <Text variant="meta" tone="quiet">
          {WHAT_IS_READ.limit}
        </Text>
      </Section>
    </ScrollingForm>
  )
}
