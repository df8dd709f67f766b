import { TITLE_NOT_FOUND, type NewClipForm } from '@cuepin/features/imports'
import type { ReactNode } from 'react'
import { LinkInput } from '@/components/links/LinkInput'
import { TextField } from '@/components/ui'
import { VideoCard } from './VideoCard'

/** The link, and then the video that it leads to, or fields for a title that was not found. */
export function VideoFields({ form }: { form: NewClipForm }): ReactNode {
  return (
    <>
      <LinkInput
        label="Video link"
        value={form.fields.link}
        error={form.problems.link}
        onChangeText={(link) => {
          if (!form.offerAsList(link)) form.change({ link })
        }}
      />
      <VideoNames form={form} />
    </>
  )
}

function VideoNames({ form: { video, fields, change } }: { form: NewClipForm }): ReactNode {
  const { link, facts, isLookingUp } = video
  if (!link) return null
  if (isLookingUp || facts.title) {
    return <VideoCard {...facts} youtubeVideoId={link.videoId} placeholder="Looking up the video" />
  }

  return (
    <>
      <TextField
        label="Title"
        hint={TITLE_NOT_FOUND}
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
