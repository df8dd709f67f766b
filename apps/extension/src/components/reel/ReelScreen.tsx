import { excerptOf } from '@cuepin/features'
import { REEL_ENDINGS, reelQuery, useReel, useSkippedClips, type Reel } from '@cuepin/features/reel'
import {
  CircleSlash,
  ListVideo,
  Play,
  Repeat,
  RotateCcw,
  SkipBack,
  SkipForward
} from 'lucide-react'
import type { ReactNode } from 'react'
import { useLocation, useNavigate, useSearchParams } from 'react-router'
import { ClipHeadline } from '@/components/library/ClipHeadline'
import { ExcerptLine } from '@/components/library/ClipRow'
import { NoteView } from '@/components/note/NoteEditor'
import {
  Banner,
  BlankState,
  Button,
  Card,
  ErrorState,
  Hint,
  IconButton,
  Row,
  Screen,
  Section
} from '@/components/ui'
import { useReelPlayback } from '@/hooks/useReelPlayback'

export function ReelScreen(): ReactNode {
  // Each press on "Play all" starts afresh, even while another reel is on.
  return <PlayingReel key={useLocation().key} />
}

function PlayingReel(): ReactNode {
  const navigate = useNavigate()
  const [params] = useSearchParams()
  const reel = useReel(reelQuery(Object.fromEntries(params)))
  const whyStopped = useReelPlayback(reel)

  return (
    <Screen
      title="Reel"
      onBack={() => void navigate('/')}
      actions={
        <>
          <span role="status" className="px-1 text-meta font-semibold tabular-nums text-quiet">
            {reel.position}
          </span>
          <IconButton
            icon={Repeat}
            label="Repeat"
            aria-pressed={reel.isRepeating}
            onClick={reel.toggleRepeat}
          />
        </>
      }
    >
      {reel.error && <ErrorState error={reel.error} onRetry={reel.restart} />}
      {reel.position && <NowPlaying reel={reel} whyStopped={whyStopped} />}
      {reel.ending && (
        <BlankState icon={ListVideo} {...REEL_ENDINGS[reel.ending]}>
          {reel.ending !== 'empty' && (
            <Button variant="primary" icon={RotateCcw} onClick={reel.restart}>
              {reel.ending === 'finished' ? 'Play again' : 'Try again'}
            </Button>
          )}
        </BlankState>
      )}
      <UpNext reel={reel} />
      <Skipped reel={reel} />
    </Screen>
  )
}

/** The buttons come first, so that they stay in place however long a note is. */
function NowPlaying({ reel, whyStopped }: { reel: Reel; whyStopped: string | null }): ReactNode {
  const { clip } = reel

  function playAgain(): void {
    if (clip) reel.jumpTo(clip.id)
  }

  return (
    <section aria-label="Now playing" className="flex flex-col gap-3">
      <div className="flex gap-2">
        <IconButton variant="secondary" icon={SkipBack} label="Previous" onClick={reel.previous} />
        <IconButton
          variant="secondary"
          icon={RotateCcw}
          label="Play this clip again"
          onClick={playAgain}
        />
        <Button variant="primary" icon={SkipForward} className="flex-1" onClick={reel.next}>
          Next
        </Button>
      </div>
      <Banner>{whyStopped}</Banner>
      {whyStopped && (
        <Button icon={Play} onClick={playAgain}>
          Go on from this clip
        </Button>
      )}
      <Card className="min-h-28 border-accent p-3">
        {clip && <ClipHeadline clip={clip} />}
        {clip && (clip.note ? <NoteView note={clip.note} /> : <Hint>This clip has no note.</Hint>)}
      </Card>
    </section>
  )
}

function UpNext({ reel }: { reel: Reel }): ReactNode {
  if (reel.upNext.length === 0) return null
  return (
    <Section title="Up next">
      {reel.upNext.map((clip) => (
        <button
          key={clip.id}
          type="button"
          className="flex flex-col gap-2 rounded-lg border bg-card p-3 hover:bg-raised"
          onClick={() => reel.jumpTo(clip.id)}
        >
          <ClipHeadline clip={clip} />
          <ExcerptLine {...excerptOf(clip, '')} search="" />
        </button>
      ))}
    </Section>
  )
}

function Skipped({ reel }: { reel: Reel }): ReactNode {
  const { title, rows, showMore } = useSkippedClips(reel.skipped)
  if (rows.length === 0) return null
  return (
    <Section title={title}>
      <Card>
        {rows.map(({ id, name, reason }) => (
          <Row key={id} icon={CircleSlash} title={name} detail={reason} />
        ))}
      </Card>
      {showMore && <Button onClick={showMore}>Show more</Button>}
    </Section>
  )
}
