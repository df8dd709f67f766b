import { SHOW_ALL } from '@cuepin/features'
import { CHOOSE_A_FILE } from '@cuepin/features/exports'
import {
  IMPORT_CLIPS,
  LIST_FIELD,
  useImport,
  WHAT_IS_READ,
  type ImportForm
} from '@cuepin/features/imports'
import { FileText } from 'lucide-react'
import type { ClipboardEvent, ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { Button, Card, Form, Hint, ProgressCard, Screen, Section, TextArea } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'
import { platformActions } from '@/lib/platformActions'
import { ImportPreview } from './ImportPreview'

export function ImportScreen(): ReactNode {
  const navigate = useNavigate()
  const importing = useImport(platformActions)
  const { list } = importing

  function showImported(boardId: string | null): void {
    importing.finish()
    setFilters({ ...SHOW_ALL, boardId: boardId ?? undefined })
    void navigate('/')
  }

  return (
    <Screen
      title={IMPORT_CLIPS.title}
      onBack={list ? importing.closePreview : () => void navigate('/')}
    >
      {list ? (
        <ImportPreview list={list} onImported={showImported} />
      ) : (
        <ListForm importing={importing} />
      )}
    </Screen>
  )
}

function ListForm({ importing }: { importing: ImportForm }): ReactNode {
  const { text, read, progress } = importing

  // A paste into the empty field is a whole list, so it goes straight to its preview.
  function paste(event: ClipboardEvent): void {
    if (text !== '') return
    event.preventDefault()
    read(event.clipboardData.getData('text'))
  }

  return (
    <>
      <Form onSubmit={() => read(text)}>
        <TextArea
          autoFocus
          {...LIST_FIELD}
          rows={8}
          value={text}
          problem={importing.problem}
          onType={importing.type}
          onPaste={paste}
        />
        {progress ? (
          <ProgressCard {...progress} />
        ) : (
          <div className="grid grid-cols-2 gap-2">
            <Button icon={FileText} onClick={importing.chooseFile}>
              {CHOOSE_A_FILE}
            </Button>
            <Button type="submit" variant="primary" disabled={text.trim() === ''}>
              Preview
            </Button>
          </div>
        )}
      </Form>
      <Section title={WHAT_IS_READ.title}>
        <Card>
          {WHAT_IS_READ.kinds.map(({ title, detail }) => (
            <div key={title}>
              <p className="font-semibold">{title}</p>
              <Hint>{detail}</Hint>
            </div>
          ))}
        </Card>
        <Hint>{WHAT_IS_READ.limit}</Hint>
      </Section>
    </>
  )
}
