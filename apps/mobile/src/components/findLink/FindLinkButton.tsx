import { searchLink, type ShownVideo } from '@cuepin/core'
import { FIND_LINK, useCanSearch } from '@cuepin/features/links'
import { useState, type ReactNode } from 'react'
import { Button, Sheet, showError } from '@/components/ui'
import { useServices } from '@/services/services'
import { LinkMatches, WantedVideo } from './LinkMatches'

export function FindLinkButton({ video }: { video: ShownVideo }): ReactNode {
  const { browser } = useServices()
  const canSearch = useCanSearch()
  const [isOpen, setIsOpen] = useState(false)

  function find(): void {
    if (canSearch) setIsOpen(true)
    else browser.openLink(searchLink(video)).catch(showError)
  }

  return (
    <>
      <Button label="Find link" icon="search" variant="secondary" onPress={find} />
      <Sheet title={FIND_LINK.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <WantedVideo video={video} />
        <LinkMatches video={video} />
      </Sheet>
    </>
  )
}
