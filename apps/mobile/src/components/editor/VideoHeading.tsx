import { formatUploadDate, videoTitle, type ShownVideo } from '@cuepin/core'
import { useVideoDetails, VIDEO_DETAILS } from '@cuepin/hooks/editor'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  Button,
  FieldError,
  IconButton,
  Sheet,
  Text,
  TextField,
  useAskBeforeClosing
} from '@/components/ui'

export function VideoHeading({ video }: { video: ShownVideo }): ReactNode {
  const [isEditing, setIsEditing] = useState(false)
  const close = (): void => setIsEditing(false)

  return (
    <View className="-mr-3 flex-row items-start gap-1">
      <View className="min-h-control flex-1 justify-center gap-0.5">
        <Text role="heading" variant="section" numberOfLines={3}>
          {videoTitle(video)}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          {video.channel ? <Text tone="quiet">{video.channel}</Text> : null}
          {video.uploadedOn && (
            <Text tone="quiet">{formatUploadDate(video.uploadedOn, 'd MMM y')}</Text>
          )}
        </View>
      </View>
      <IconButton
        icon="edit-2"
        label="Edit video details"
        tone="quiet"
        onPress={() => setIsEditing(true)}
      />
      <Sheet title="Video details" isOpen={isEditing} onClose={close}>
        <DetailsForm video={video} onSaved={close} />
      </Sheet>
    </View>
  )
}

function DetailsForm({ video, onSaved }: { video: ShownVideo; onSaved: () => void }): ReactNode {
  const details = useVideoDetails(video)
  useAskBeforeClosing(details.hasChanges)

  return (
    <>
      <Text tone="quiet">Used in the citations of every clip of this video.</Text>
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
