import { settingsSchema, type Settings } from '@cuepin/core'
import { useAccount } from '@cuepin/features'
import { capitalize } from 'es-toolkit'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { BubbleCircle } from '@/components/bubble/BubbleCircle'
import { BUBBLE_SIZES } from '@/components/bubble/placement'
import { ChoiceRow, Row, Rows, Sheet, showError } from '@/components/ui'
import { RowValue } from './RowValue'

/** The bubble hides while Cuepin is in front, so each choice is drawn at its real size. */
export function BubbleSizeRow({ size }: { size: Settings['bubbleSize'] }): ReactNode {
  const { library } = useAccount()
  const [isOpen, setIsOpen] = useState(false)
  const close = (): void => setIsOpen(false)

  return (
    <>
      <Row
        icon="maximize-2"
        title="Bubble size"
        trailing={<RowValue value={capitalize(size)} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Bubble size" isOpen={isOpen} onClose={close}>
        <Rows>
          {settingsSchema.shape.bubbleSize.options.map((bubbleSize) => (
            <ChoiceRow
              key={bubbleSize}
              title={capitalize(bubbleSize)}
              leading={
                <View className="items-center" style={{ width: BUBBLE_SIZES.large }}>
                  <BubbleCircle size={BUBBLE_SIZES[bubbleSize]} />
                </View>
              }
              isChosen={bubbleSize === size}
              onPress={() => void library.settings.edit({ bubbleSize }).then(close, showError)}
            />
          ))}
        </Rows>
      </Sheet>
    </>
  )
}
