import type { ShownVideo } from '@cuepin/core'
import { useVideoDetails, VIDEO_DETAILS, VIDEO_DETAILS_HINT } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import {
  Button,
  FieldError,
  Sheet,
  Text,
  TextField,
  useAskBeforeClosing,
  type SheetProps
} from '@/components/ui'

export function VideoDetailsSheet({
  video,
  ...sheet
}: SheetProps & { video: ShownVideo }): ReactNode {
  return (
    <Sheet title="Video details" {...sheet}>
      <DetailsForm video={video} onSaved={sheet.onClose} />
    </Sheet>
  )
}

function DetailsForm({ video, onSaved }: { video: ShownVideo; onSaved: () => void }): ReactNode {
  const details = useVideoDetails(video)
  useAskBeforeClosing(details.hasChanges, details.discard)

  return (
    <>
      <Text tone="quiet">{VIDEO_DETAILS_HINT}</Text>
      {VIDEO_DETAILS.map(({ name, label, placeholder }) => (
        <TextField
          key={name}
          label={label}
          placeholder={placeholder}
          value={details.texts[name]}
          error={details.problems[name]}
          onChangeText={(text) => details.type(name, text)}
        />
      ))}
      <FieldError message={details.saveProblem} />
      <Button
        label="Save details"
        disabled={!details.hasChanges}
        onPress={() => details.save(onSaved)}
      />
    </>
  )
}
