import { watchLink, type ShownVideo, type VideoMatch } from '@cuepin/core'
import { useFindLink, WHAT_A_SEARCH_SENDS } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Banner, Button, haptics, showError, showToast, showUndo, Text } from '@/components/ui'
import { ConsentDialog } from '@/components/youtube/ConsentDialog'
import { useServices } from '@/services/services'
import { MatchRow } from './MatchRow'

export function LinkMatches({ video }: { video: ShownVideo }): ReactNode {
  const { browser } = useServices()
  const { isSearching, matches, notice, action, question, youtubeLink, attach } = useFindLink(
    video,
    {
      showToast,
      showUndo
    }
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
        label="Search in YouTube"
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
