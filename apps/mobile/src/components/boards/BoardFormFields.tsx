import type { Board } from '@cuepin/core'
import { useBoardForm } from '@cuepin/features/boards'
import { boardColors } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Button, Icon, Text, TextField, useAskBeforeClosing } from '@/components/ui'
import { haptics } from '@/lib/haptics'

interface BoardFormFieldsProps {
  /** The board to edit. Without one, a new board is made. */
  board?: Board
  onSaved: (boardId: string) => void
}

export function BoardFormFields({ board, onSaved }: BoardFormFieldsProps): ReactNode {
  const form = useBoardForm({
    board,
    palette: boardColors,
    onSaved: (boardId) => {
      haptics.confirm()
      onSaved(boardId)
    }
  })
  useAskBeforeClosing(form.hasChanges)

  return (
    <>
      <TextField
        label="Name"
        placeholder="Thesis, Recipes, Edit ideas"
        autoFocus={!board}
        returnKeyType="done"
        value={form.name}
        error={form.error}
        onChangeText={(name) => form.change({ name })}
        onSubmitEditing={form.save}
      />
      <ColorChoices chosen={form.color} onChoose={(color) => form.change({ color })} />
      <Button label={board ? 'Save' : 'Create board'} loading={form.isSaving} onPress={form.save} />
    </>
  )
}

interface ColorChoicesProps {
  chosen: string
  onChoose: (color: string) => void
}

function ColorChoices({ chosen, onChoose }: ColorChoicesProps): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="label">Colour</Text>
      <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
        {boardColors.map(({ name, value }) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === chosen}
            className="h-control w-1/4 p-1 active:opacity-70"
            onPress={() => onChoose(value)}
          >
            <View
              className="flex-1 items-center justify-center rounded-md"
              style={{ backgroundColor: value }}
            >
              {value === chosen && <Icon name="check" tone="onAccent" />}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  )
}
