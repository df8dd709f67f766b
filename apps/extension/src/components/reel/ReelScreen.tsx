import { REEL_ENDINGS, reelQuery, useReel } from '@cuepin/features/reel'
import { ListVideo, Repeat, RotateCcw } from 'lucide-react'
import type { ReactNode } from 'react'
import { useLocation, useNavigate, useSearchParams } from 'react-router'
import { BlankState, Button, ErrorState, IconButton, Screen } from '@/components/ui'
import { NowPlaying } from './NowPlaying'
import { Skipped, UpNext } from './ReelLists'
import { useReelPlayback } from './useReelPlayback'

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
