import { sampleVideos } from '@cuepin/dev/sample/videos'
import { BEHAVIOURS, type Behaviour } from '@cuepin/dev/youtube/catalogue'
import { previewYouTube } from '@cuepin/dev/youtube/previewYouTube'
import { PERMISSIONS } from '@cuepin/mobile/components/setup/Permissions'
import { useServices } from '@cuepin/mobile/services/services'
import { useState, useSyncExternalStore, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { PermissionToggle } from './AndroidSettings'
import { pressBack } from './backButton'
import { Action, Group, Toggle } from './fields'
import { phone } from './phone'
import { useYouTube } from './youtube'
import { PlaybackControls } from './YouTubeApp'

const videos = Object.values(sampleVideos)

function openVideo(title: string): void {
  useYouTube.setState({ video: videos.find((video) => video.title === title), positionMs: 0 })
}

export function Controls(): ReactNode {
  const { build } = useServices()
  const { isInFront, video } = useYouTube()
  const isOnline = useSyncExternalStore(phone.network.subscribe, phone.network.isOnline)
  const [isLandscape, setLandscape] = useState(false)

  function turn(toLandscape: boolean): void {
    frameElement?.toggleAttribute('data-landscape', toLandscape)
    setLandscape(toLandscape)
  }

  return (
    <>
      <p className="text-quiet">
        This is the Android app, and these controls play the rest of the phone. Sign in as{' '}
        <b className="select-all text-ink">demo@cuepin.test</b> with the code from the{' '}
        <a href={`${build.serverUrl}/dev/inbox`} target="_blank" className="text-accent underline">
          development inbox
        </a>
        , finish Setup, then tap the bubble.
      </p>
      <Group title="YouTube">
        <select
          aria-label="Video"
          className="min-h-9 w-full truncate rounded-md border border-line bg-page px-2"
          value={video?.title ?? ''}
          onChange={({ target }) => openVideo(target.value)}
        >
          {videos.map(({ title }) => (
            <option key={title}>{title}</option>
          ))}
          <option value="">No video</option>
        </select>
        <PlaybackControls>
          {isInFront ? (
            <Action label="Switch to Cuepin" onClick={phone.returnToApp} />
          ) : (
            <Action
              label="Switch to YouTube"
              onClick={() => useYouTube.setState({ isInFront: true })}
            />
          )}
        </PlaybackControls>
        <YouTubeBehaviour />
      </Group>
      <Group title="Phone">
        <Toggle label="Network" isOn={isOnline} onChange={phone.network.setOnline} />
        <Toggle label="Landscape" isOn={isLandscape} onChange={turn} />
        <Action label="Press Back" onClick={pressBack} />
      </Group>
      <Group title="Permissions">
        {PERMISSIONS.map((guide) => (
          <PermissionToggle key={guide.permission} {...guide} />
        ))}
      </Group>
      <Group title="Notifications">
        <Notifications />
      </Group>
    </>
  )
}

function setBehaviour(behaviour: string): void {
  previewYouTube.behaviour = behaviour as Behaviour
}

function YouTubeBehaviour(): ReactNode {
  return (
    <label className="flex items-center justify-between gap-3">
      Search and captions
      <select
        className="min-h-9 rounded-md border border-line bg-page px-2"
        onChange={({ target }) => setBehaviour(target.value)}
      >
        {BEHAVIOURS.map((behaviour) => (
          <option key={behaviour}>{behaviour}</option>
        ))}
      </select>
    </label>
  )
}

/** What Android's notification shade would hold. */
function Notifications(): ReactNode {
  const { store, emit } = phone.captureDevice
  const { notification, isRunning, permissions } = useStore(store)

  if (!permissions.postNotifications) return <p className="text-quiet">Not allowed</p>
  if (isRunning) {
    return (
      <div className="flex items-center justify-between">
        The bubble is on
        <Action label="Stop" onClick={() => emit('stopPressed')} />
      </div>
    )
  }
  return (
    <p className="text-quiet">
      {notification ? `${notification.title}. ${notification.body}` : 'None'}
    </p>
  )
}
