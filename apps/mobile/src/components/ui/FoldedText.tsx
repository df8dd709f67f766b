import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from './Button'
import { Text } from './Text'

const FOLDED_LINES = 6

/** Longer than the folded lines on any phone, so that "Show all" always shows more. */
const LONGEST_UNFOLDED = 450

export function FoldedText({ text }: { text: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  if (text.length <= LONGEST_UNFOLDED) return <Text selectable>{text}</Text>

  return (
    <View>
      <Text selectable={isOpen} numberOfLines={isOpen ? undefined : FOLDED_LINES}>
        {text}
      </Text>
      <FoldButton isOpen={isOpen} onChange={setIsOpen} />
    </View>
  )
}

interface FoldButtonProps {
  isOpen: boolean
  onChange: (isOpen: boolean) => void
}

export function FoldButton({ isOpen, onChange }: FoldButtonProps): ReactNode {
  return (
    <Button
      label={isOpen ? 'Show less' : 'Show all'}
      icon={isOpen ? 'chevron-up' : 'chevron-down'}
      variant="plain"
      className="-mb-2"
      onPress={() => onChange(!isOpen)}
    />
  )
}
