import type { ReactNode } from 'react'
import { Button, showError, TextField } from '@/components/ui'
import { useServices } from '@/services/services'
import type { NewClipForm } from './useNewClipForm'
import { VideoCard } from './VideoCard'

/** The link, and then the video that it leads to, or fields for a title that was not found. */
export function VideoFields({ form }: { form: NewClipForm }): ReactNode {
  const { clipboard } = useServices()

  async function paste(): Promise<void> {
    form.change({ link: await clipboard.paste() })
  }

  return (
    <>
      <TextField
        label="Video link"
        placeholder="https://youtu.be/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.fields.link}
        error={form.problems.link}
        onChangeText={(link) => form.change({ link })}
        trailing={
          <Button label="Paste" variant="secondary" onPress={() => void paste().catch(showError)} />
        }
      />
      <VideoNames form={form} />
    </>
  )
}

function VideoNames({ form: { video, fields, change } }: { form: NewClipForm }): ReactNode {
  const { link, facts, isLookingUp } = video
  if (!link) return null
  if (isLookingUp) return <VideoCard youtubeVideoId={link.videoId} title="Looking up the video" />
  if (facts)
    return <VideoCard youtubeVideoId={link.videoId} title={facts.title} detail={facts.channel} />

  return (
    <>
      <TextField
        label="Title"
        hint="The title could not be looked up. Type it to find this clip later."
        value={fields.title}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        label="Channel"
        value={fields.channel}
        onChangeText={(channel) => change({ channel })}
      />
    </>
  )
}
