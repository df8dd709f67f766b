import { noteText } from '@cuepin/core'
import { NOTE_PLACEHOLDER, type ClipForm } from '@cuepin/hooks/editor'
import { joinClasses } from '@cuepin/theme'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Button, FieldError, Icon, Sheet, showToast, Text } from '@/components/ui'
import { EarlierVersions } from './EarlierVersions'
import { FormattedNote } from './FormattedNote'

interface NoteFieldProps {
  form: ClipForm
  onEdit: () => void
}

/** The note as it reads. A tap opens it for writing. */
export function NoteField({ form, onEdit }: NoteFieldProps): ReactNode {
  const [showsVersions, setShowsVersions] = useState(false)

  function restore(note: string): void {
    setShowsVersions(false)
    form.setNote(note)
    showToast('Version restored. Save to keep it')
  }

  return (
    <View className="-mt-3">
      <View className="-mr-3 flex-row items-center justify-between">
        <Text variant="label">Note</Text>
        <Button label="Earlier versions" variant="plain" onPress={() => setShowsVersions(true)} />
      </View>
      <View className="gap-1.5">
        <Pressable
          role="button"
          aria-label="Edit note"
          accessibilityValue={{ text: noteText(form.note) }}
          className={joinClasses(
            'min-h-24 flex-row gap-2 rounded-lg border bg-card p-card active:bg-raised',
            form.noteProblem ? 'border-danger' : 'border-line'
          )}
          onPress={onEdit}
        >
          <View className="flex-1">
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
