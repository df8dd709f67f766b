import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { VideoPlayer } from '@/hooks/useVideoPlayer'
import { PlayerFrame } from './PlayerFrame'

interface PlayerLayoutProps {
  player: VideoPlayer
  /** Where "Open in YouTube" leads if the player fails. */
  link: string | null
  /** Stays with the player, just under it. */
  controls?: ReactNode
  children: ReactNode
}

/** Keeps the player in view: above the rest of a screen, or beside it on a phone that is on its side. */
export function PlayerLayout({ player, link, controls, children }: PlayerLayoutProps): ReactNode {
  return (
    <View className="flex-1 landscape:flex-row">
      {player.youtubeVideoId && (
        // Folded and not removed, so that the video keeps its place.
        <View
          aria-hidden={!player.hasRoom}
          collapsable={false}
          className={joinClasses(
            'overflow-hidden',
            player.hasRoom ? 'landscape:w-[45%]' : 'h-0 w-0'
          )}
        >
          <View className="px-gutter landscape:pr-2">
            <PlayerFrame key={player.youtubeVideoId} player={player} link={link} />
            {controls}
          </View>
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  )
}
