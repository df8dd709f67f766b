import type { Reel } from '@cuepin/features/reel'
import { Play, RotateCcw, SkipBack, SkipForward } from 'lucide-react'
import type { ReactNode } from 'react'
import { ClipHeadline } from '@/components/library/ClipHeadline'
import { NoteView } from '@/components/note/NoteView'
import { Banner, Button, Card, Hint, IconButton } from '@/components/ui'

/** The buttons come first, so that they stay in place however long a note is. */
export function NowPlaying({
  reel,
  whyStopped
}: {
  reel: Reel
  whyStopped: string | null
}): ReactNode {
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
