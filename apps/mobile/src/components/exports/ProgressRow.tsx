import type { Progress } from '@cuepin/features/exports'
import { colors } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Button, IconButton, Row, Text, type IconName } from '@/components/ui'

/** Android draws the spinner, so it keeps turning while JavaScript is busy. */
export function ProgressRow({ label, done, cancel, skip }: Progress): ReactNode {
  const percent = Math.round((done ?? 0) * 100)
  const isMeasured = done !== undefined
  return (
    <View className="flex-row">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuetext={isMeasured ? `${percent}%` : undefined}
        className="flex-1"
      >
        <Row
          title={label}
          leading={<ActivityIndicator color={colors.accent} />}
          trailing={
            isMeasured && (
              <Text tabular tone="quiet">
                {percent}%
              </Text>
            )
          }
        />
      </View>
      {cancel && (
        <BesideRow>
          <Button variant="plain" label={skip ? 'Skip' : 'Cancel'} onPress={skip ?? cancel} />
        </BesideRow>
      )}
      <View className="absolute bottom-0 h-0.5 bg-accent" style={{ width: `${percent}%` }} />
    </View>
  )
}

interface TaskRowProps {
  icon: IconName
  title: string
  detail: string
  progress: Progress | null
  onPress?: () => void
  onCopy?: () => void
}

/** A row that starts long work, and shows the progress in its own place. */
export function TaskRow({
  icon,
  title,
  detail,
  progress,
  onPress,
  onCopy
}: TaskRowProps): ReactNode {
  if (progress) return <ProgressRow {...progress} />
  return (
    <View className="flex-row">
      <View className="flex-1">
        <Row icon={icon} title={title} detail={detail} onPress={onPress} />
      </View>
      {onCopy && (
        <BesideRow>
          <IconButton icon="copy" label={`Copy ${title}`} tone="accent" onPress={onCopy} />
        </BesideRow>
      )}
    </View>
  )
}

/** A second button goes beside its row and not inside it, where a screen reader could not reach it. */
function BesideRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="justify-center border-l border-t border-line px-1">{children}</View>
}
