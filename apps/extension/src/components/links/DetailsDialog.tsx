import type { ShownVideo } from '@cuepin/core'
import { useVideoDetails, VIDEO_DETAILS, VIDEO_DETAILS_HINT } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { Button, Form, FormDialog, Hint, Problem, TextField } from '@/components/ui'

export function DetailsDialog({
  video,
  onClose
}: {
  video: ShownVideo
  onClose: () => void
}): ReactNode {
  const details = useVideoDetails(video)
  return (
    <FormDialog
      title="Video details"
      hasChanges={details.hasChanges}
      onDiscard={details.discard}
      onClose={onClose}
    >
      <Form onSubmit={() => details.save(onClose)}>
        {VIDEO_DETAILS.map(({ name, label, placeholder }) => (
          <TextField
            key={name}
            label={label}
            placeholder={placeholder}
            value={details.texts[name]}
            problem={details.problems[name]}
            onType={(text) => details.type(name, text)}
          />
        ))}
        <Hint>{VIDEO_DETAILS_HINT}</Hint>
        <Problem>{details.saveProblem}</Problem>
        <Button type="submit" variant="primary">
          Save
        </Button>
      </Form>
    </FormDialog>
  )
}
