import { noteDocument, type NoteMark, type NoteNode } from '@cuepin/core'
import { joinClasses } from '@cuepin/theme'
import { memo, type ReactNode } from 'react'
import { Text as Span, View } from 'react-native'
import { Icon, showError, Text } from '@/components/ui'
import { useServices } from '@/services/services'

const MARK_CLASSES: Record<NoteMark['type'], string> = {
  bold: 'font-bold',
  italic: 'italic',
  underline: 'underline',
  strike: 'line-through',
  code: 'bg-line font-mono text-row',
  link: 'text-accentSoft underline'
}

/** A note for reading, drawn without a WebView. */
export const FormattedNote = memo(function FormattedNote({ note }: { note: string }): ReactNode {
  return <Blocks nodes={noteDocument(note).content} />
})

function Blocks({ nodes = [], className }: { nodes?: NoteNode[]; className?: string }): ReactNode {
  return (
    <View className={joinClasses('gap-1.5', className)}>
      {nodes.map((node, index) => (
        <Block key={index} node={node} />
      ))}
    </View>
  )
}

function Block({ node }: { node: NoteNode }): ReactNode {
  const { type, attrs, content = [] } = node
  switch (type) {
    case 'blockquote':
      return <Blocks nodes={content} className="border-l-2 border-accent pl-3" />
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return content.map((item, index) => (
        <ListItem
          key={index}
          item={item}
          marker={type === 'orderedList' ? `${(attrs?.start ?? 1) + index}.` : '•'}
        />
      ))
    default:
      return (
        <Text variant={type === 'heading' ? 'sheet' : 'lead'}>
          {content.map((inline, index) => (
            <Inline key={index} node={inline} />
          ))}
        </Text>
      )
  }
}

function ListItem({ item, marker }: { item: NoteNode; marker: string }): ReactNode {
  return (
    <View className="flex-row items-start gap-2">
      <View className="min-h-6 min-w-5 items-center justify-center">
        {item.type === 'taskItem' ? (
          <Icon name={item.attrs?.checked ? 'check-square' : 'square'} size={18} tone="accent" />
        ) : (
          <Text variant="lead" tone="quiet" tabular>
            {marker}
          </Text>
        )}
      </View>
      <Blocks nodes={item.content} className="flex-1" />
    </View>
  )
}

function Inline({ node: { type, text, marks = [] } }: { node: NoteNode }): ReactNode {
  const { browser } = useServices()
  const link = marks.find((mark) => mark.type === 'link')
  return (
    <Span
      className={joinClasses(marks.map((mark) => MARK_CLASSES[mark.type]))}
      onPress={link && (() => void browser.openLink(link.attrs.href).catch(showError))}
    >
      {type === 'hardBreak' ? '\n' : text}
    </Span>
  )
}
