import { NOTE_FORMATS, type NoteFormat } from '@cuepin/features/editor'
import { colors, joinClasses } from '@cuepin/theme'
import MaterialIcon from '@expo/vector-icons/MaterialIcons'
import type { ReactNode } from 'react'
import { Pressable, ScrollView } from 'react-native'
import type { NoteCommand } from '@/lib/noteEditorProtocol'

const BUTTONS = [
  ...NOTE_FORMATS,
  { name: 'undo', label: 'Undo typing' },
  { name: 'redo', label: 'Redo typing' }
] as const

// Feather, which the rest of the app uses, has no icon for half of these.
const ICONS: Record<NoteCommand, keyof typeof MaterialIcon.glyphMap> = {
  bold: 'format-bold',
  italic: 'format-italic',
  underline: 'format-underlined',
  strike: 'strikethrough-s',
  code: 'code',
  heading: 'title',
  blockquote: 'format-quote',
  bulletList: 'format-list-bulleted',
  orderedList: 'format-list-numbered',
  taskList: 'checklist',
  undo: 'undo',
  redo: 'redo'
}

interface FormatBarProps {
  activeFormats: NoteFormat[]
  onPress: (command: NoteCommand) => void
}

export function FormatBar({ activeFormats, onPress }: FormatBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {BUTTONS.map(({ name, label }) => {
        const isActive = activeFormats.some((format) => format === name)
        return (
          <Pressable
            key={name}
            role="button"
            aria-label={label}
            aria-selected={isActive}
            className={joinClasses(
              'h-control w-control items-center justify-center rounded-md active:bg-raised',
              isActive && 'bg-accent/15'
            )}
            onPress={() => onPress(name)}
          >
            <MaterialIcon
              aria-hidden
              name={ICONS[name]}
              size={22}
              color={isActive ? colors.accent : colors.ink}
            />
          </Pressable>
        )
      })}
    </ScrollView>
  )
}
