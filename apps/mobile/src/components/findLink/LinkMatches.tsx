import { formatTime, videoTitle, watchLink, type ShownVideo, type VideoMatch } from '@cuepin/core'
import { FIND_LINK, useFindLink, WHAT_A_SEARCH_SENDS, type LinkMatch } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import {
  Banner,
  Button,
  IconButton,
  showError,
  showToast,
  showUndo,
  Text,
  Thumbnail
} from '@/components/ui'
import { ConsentDialog } from '@/components/youtube/Consent'
import { haptics } from '@/lib/haptics'
import { useServices } from '@/services/services'

export function LinkMatches({ video }: { video: ShownVideo }): ReactNode {
  const { browser } = useServices()
  const { isSearching, matches, notice, action, question, youtubeLink, attach } = useFindLink(
    video,
    { showToast, showUndo }
  )
  const open = (link: string): void => void browser.openLink(link).catch(showError)

  function choose(match: VideoMatch): void {
    haptics.confirm()
    attach(match).catch(showError)
  }

  return (
    <View className="gap-3">
      {isSearching && <ActivityIndicator aria-label="Searching YouTube" style={{ height: 120 }} />}
      {notice && <Banner icon="alert-circle" tone="warning" message={notice} />}
      {matches.length > 0 && <Text tone="quiet">Tap a match to link all clips of this video.</Text>}
      {matches.map((match) => (
        <MatchRow
          key={match.youtubeVideoId}
          match={match}
          onChoose={() => choose(match)}
          onWatch={() => open(watchLink(match.youtubeVideoId))}
        />
      ))}
      {action && (
        <Button label={action.label} icon="search" variant="secondary" onPress={action.run} />
      )}
      <Button
        label={FIND_LINK.searchYouTube}
        icon="external-link"
        variant={notice ? 'primary' : 'secondary'}
        onPress={() => open(youtubeLink)}
      />
      <Text variant="meta" tone="quiet">
        {notice ? 'Find the video there, tap Share and choose Cuepin.' : WHAT_A_SEARCH_SENDS}
      </Text>
      <ConsentDialog question={question} />
    </View>
  )
}

interface MatchRowProps {
  match: LinkMatch
  onChoose: () => void
  onWatch: () => void
}

function MatchRow({ match, onChoose, onWatch }: MatchRowProps): ReactNode {
  return (
    <View className="flex-row items-center overflow-hidden rounded-lg border border-line bg-card">
      <Pressable
        role="button"
        className="flex-1 gap-2 py-3 pl-3 active:bg-raised"
        onPress={onChoose}
      >
        <View className="flex-row items-start gap-3">
          <Thumbnail video={match} lengthMs={match.durationMs} className="w-24" />
          <View className="flex-1 gap-0.5">
            {/* In full, since two parts of a series may differ only in their last word. */}
            <Text variant="label">{match.title}</Text>
            <Text variant="meta" tone="quiet" numberOfLines={1}>
              {match.channel}
            </Text>
          </View>
        </View>
        {match.likeness && (
          <Text variant="meta" tone="success" className="font-semibold">
            {match.likeness}
          </Text>
        )}
      </Pressable>
      <IconButton icon="external-link" tone="quiet" label="Check in YouTube" onPress={onWatch} />
    </View>
  )
}

/** What the bubble saw of a video, for the person to compare the matches with. */
export function WantedVideo({ video }: { video: ShownVideo }): ReactNode {
  return (
    <View className="gap-1 rounded-lg bg-raised p-3">
      <Text variant="label">{videoTitle(video)}</Text>
      <View className="flex-row gap-2">
        {video.durationMs !== null && (
          <Text variant="meta" tone="accentSoft" tabular className="font-semibold">
            {formatTime(video.durationMs)}
          </Text>
        )}
        <Text variant="meta" tone="quiet" numberOfLines={1} className="flex-1">
          {video.channel}
        </Text>
      </View>
    </View>
  )
}
