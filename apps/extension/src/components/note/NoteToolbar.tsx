import { NOTE_FORMATS, NOTE_HEADING_LEVEL, type NoteFormat } from '@cuepin/features/editor'
import { useEditorState, type ChainedCommands, type Editor } from '@tiptap/react'
import {
  Bold,
  Code,
  Heading,
  Italic,
  List,
  ListOrdered,
  ListTodo,
  Strikethrough,
  TextQuote,
  Underline,
  type LucideIcon
} from 'lucide-react'
import type { ReactNode } from 'react'
import { IconButton } from '@/components/ui'

interface Tool {
  icon: LucideIcon
  toggle: (chain: ChainedCommands) => ChainedCommands
}

const TOOLS: Record<NoteFormat, Tool> = {
  bold: { icon: Bold, toggle: (chain) => chain.toggleBold() },
  italic: { icon: Italic, toggle: (chain) => chain.toggleItalic() },
  bulletList: { icon: List, toggle: (chain) => chain.toggleBulletList() },
  orderedList: { icon: ListOrdered, toggle: (chain) => chain.toggleOrderedList() },
  taskList: { icon: ListTodo, toggle: (chain) => chain.toggleTaskList() },
  heading: { icon: Heading, toggle: (chain) => chain.toggleHeading({ level: NOTE_HEADING_LEVEL }) },
  blockquote: { icon: TextQuote, toggle: (chain) => chain.toggleBlockquote() },
  underline: { icon: Underline, toggle: (chain) => chain.toggleUnderline() },
  strike: { icon: Strikethrough, toggle: (chain) => chain.toggleStrike() },
  code: { icon: Code, toggle: (chain) => chain.toggleCode() }
}

export function NoteToolbar({ editor }: { editor: Editor }): ReactNode {
  const active = useEditorState({
    editor,
    selector: () => NOTE_FORMATS.map(({ name }) => name).filter((name) => editor.isActive(name))
  })

  return (
    <div role="group" aria-label="Formatting" className="flex border-b p-1">
      {NOTE_FORMATS.map(({ name, label }) => (
        <IconButton
          key={name}
          icon={TOOLS[name].icon}
          label={label}
          aria-pressed={active.includes(name)}
          className="size-9 shrink"
          onClick={() => TOOLS[name].toggle(editor.chain().focus()).run()}
        />
      ))}
    </div>
  )
}
