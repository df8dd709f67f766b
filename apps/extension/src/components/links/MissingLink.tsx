import { searchLink, type ShownVideo } from '@cuepin/core'
import {
  FIND_LINK,
  LINK_MISSING,
  useCanSearch,
  useFindLink,
  WHAT_A_SEARCH_SENDS,
  type LinkField
} from '@cuepin/features/links'
import { ExternalLink, Search } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { browser } from 'wxt/browser'
import {
  Banner,
  Button,
  Card,
  Dialog,
  Hint,
  showError,
  showToast,
  showUndo,
  Thumbnail
} from '@/components/ui'
import { ConsentDialog } from '@/components/youtube/ConsentDialog'
import { LinkForm } from './LinkForm'

export function MissingLink({ link, video }: { link: LinkField; video: ShownVideo }): ReactNode {
  return (
    <Card className="gap-2 border-warning/30 bg-warning/10 p-3">
      <LinkForm link={link} label={LINK_MISSING} hint={link.firstLinkHint} />
      {video.title && <FindLink video={video} />}
    </Card>
  )
}

function FindLink({ video }: { video: ShownVideo }): ReactNode {
  const canSearch = useCanSearch()
  const [isOpen, setOpen] = useState(false)
  const searchYouTube = (): void => void browser.tabs.create({ url: searchLink(video) })

  return (
    <>
      <Button icon={Search} onClick={canSearch ? () => setOpen(true) : searchYouTube}>
        Find link
      </Button>
      {isOpen && (
        <Dialog title={FIND_LINK.title} onClose={() => setOpen(false)}>
          <Matches video={video} />
          <Button icon={ExternalLink} onClick={searchYouTube}>
            {FIND_LINK.searchYouTube}
          </Button>
          <Hint>{WHAT_A_SEARCH_SENDS}</Hint>
        </Dialog>
      )}
    </>
  )
}

function Matches({ video }: { video: ShownVideo }): ReactNode {
  const { isSearching, matches, notice, action, question, attach } = useFindLink(video, {
    showToast,
    showUndo
  })
  if (isSearching) return <p className="text-quiet">Searching…</p>

  return (
    <>
      <Banner>{notice}</Banner>
      {matches.map((match) => (
        <button
          key={match.youtubeVideoId}
          type="button"
          className="flex items-start gap-3 rounded-lg border bg-card p-3 text-left hover:bg-raised"
          onClick={() => void attach(match).catch(showError)}
        >
          <Thumbnail video={match} lengthMs={match.durationMs} />
          <span className="flex min-w-0 flex-col">
            <span className="users-text line-clamp-2 font-semibold leading-snug">
              {match.title}
            </span>
            <span className="users-text text-meta text-quiet">{match.channel}</span>
            <span className="text-meta text-success">{match.likeness}</span>
          </span>
        </button>
      ))}
      {action && (
        <Button icon={Search} onClick={action.run}>
          {action.label}
        </Button>
      )}
      <ConsentDialog question={question} />
    </>
  )
}
