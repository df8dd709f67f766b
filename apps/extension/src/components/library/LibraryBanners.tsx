import { countOf } from '@cuepin/core'
import { useLibraryQuery } from '@cuepin/features'
import { useOverruledDeletions } from '@cuepin/features/deletions'
import { useConsentQuestion, useYouTubeConsent, YOUTUBE_SWITCH } from '@cuepin/features/youtube'
import { Captions, ChevronRight, MonitorPlay } from 'lucide-react'
import type { ReactNode } from 'react'
import { Link } from 'react-router'
import { ContinueEditing } from '@/components/drafts/ContinueEditing'
import { Banner, Button, showError } from '@/components/ui'
import { ConsentDialog } from '@/components/youtube/ConsentDialog'
import { useWatchedVideoId } from '@/hooks/useVideoTab'

/** What stands above the Library's search field. Each part shows only while it applies. */
export function LibraryBanners(): ReactNode {
  return (
    <>
      <WatchedVideo />
      <ContinueEditing />
      <ConsentBanner />
      <OverruledBanner />
    </>
  )
}

/** Leads to the page of the video that plays beside the panel. */
function WatchedVideo(): ReactNode {
  const videoId = useWatchedVideoId()
  const { data: clipCount } = useLibraryQuery(['clipCountOfVideo', videoId], async ({ clips }) =>
    videoId ? clips.count({ videoId }) : 0
  )
  if (!videoId) return null

  return (
    <Link
      to={`/videos/${videoId}`}
      className="flex h-10 shrink-0 items-center gap-2 border-b bg-card px-card hover:bg-raised"
    >
      <MonitorPlay size={17} className="text-accent" />
      <span className="font-semibold">In this video</span>
      <span className="flex-1 text-meta text-quiet">
        {clipCount !== undefined && countOf(clipCount, 'clip')}
      </span>
      <ChevronRight size={16} className="text-quiet" />
    </Link>
  )
}

/** The phone asks this during Setup. The extension has none, so it offers the question here. */
function ConsentBanner(): ReactNode {
  const { consent } = useYouTubeConsent()
  const question = useConsentQuestion()
  if (consent !== 'unasked') return null

  return (
    <div className="mx-card mt-2.5 flex items-center gap-2.5 rounded-lg border border-accent/30 bg-accent/10 py-1 pl-3 pr-1">
      <Captions size={18} className="text-accent" />
      <p className="flex-1">{YOUTUBE_SWITCH.title}</p>
      <Button variant="plain" onClick={() => question.open()}>
        Set up
      </Button>
      <ConsentDialog question={question} />
    </div>
  )
}

function OverruledBanner(): ReactNode {
  const notice = useOverruledDeletions()
  if (!notice) return null

  return (
    <div className="px-card pt-2.5">
      <Banner>
        <span className="min-w-0 flex-1 break-words">{notice.message}</span>
        <Button variant="plain" onClick={() => void notice.dismiss().catch(showError)}>
          OK
        </Button>
      </Banner>
    </div>
  )
}
