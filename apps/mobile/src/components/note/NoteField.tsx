import { noteText } from '@cuepin/core'
import {
  isLongNote,
  mayHaveNoteVersions,
  NOTE_PLACEHOLDER,
  type ClipForm
} from '@cuepin/features/editor'
import { joinClasses } from '@cuepin/theme'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Button, FieldError, FoldButton, Icon, Sheet, showToast, Text } from '@/components/ui'
import { EarlierVersions } from './EarlierVersions'
import { FormattedNote } from './FormattedNote'

interface NoteFieldProps {
  form: ClipForm
  onEdit: () => void
}

/** The note as it reads. A tap opens it for writing. */
export function NoteField({ form, onEdit }: NoteFieldProps): ReactNode {
  const [showsVersions, setShowsVersions] = useState(false)
  const [isUnfolded, setIsUnfolded] = useState(false)
  const hasVersions = mayHaveNoteVersions(form.clip)
  const isLong = isLongNote(form.note)

  function restore(note: string): void {
    setShowsVersions(false)
    form.setNote(note)
    showToast('Version restored. Save to keep it')
  }

  return (
    <View>
      <View
        className={joinClasses(
          '-mr-3 flex-row items-center justify-between',
          hasVersions ? '-mt-3' : 'mb-1.5'
        )}
      >
        <Text variant="label">Note</Text>
        {hasVersions && (
          <Button label="Earlier versions" variant="plain" onPress={() => setShowsVersions(true)} />
        )}
      </View>
      <View className="gap-1.5">
        <Pressable
          role="button"
          aria-label="Edit note"
          accessibilityValue={{ text: noteText(form.note) }}
          className={joinClasses(
            'min-h-tab flex-row gap-2 rounded-lg border bg-card p-card active:bg-raised',
            form.noteProblem ? 'border-danger' : 'border-line'
          )}
          onPress={onEdit}
        >
          <View
            className={joinClasses('flex-1 overflow-hidden', isLong && !isUnfolded && 'max-h-36')}
          >
            {form.note ? (
              <FormattedNote note={form.note} />
            ) : (
              <Text variant="lead" tone="quiet">
                {NOTE_PLACEHOLDER}
              </Text>
            )}
          </View>
          <Icon name="edit-3" size={18} />
        </Pressable>
        {isLong && <FoldButton isOpen={isUnfolded} onChange={setIsUnfolded} />}
        <FieldError message={form.noteProblem} />
      </View>

      <Sheet
        title="Earlier versions"
        isOpen={showsVersions}
        onClose={() => setShowsVersions(false)}
      >
        <EarlierVersions
          clip={form.clip}
          hasUnsavedNote={form.note !== form.clip.note}
          onRestore={restore}
        />
      </Sheet>
    </View>
  )
}
