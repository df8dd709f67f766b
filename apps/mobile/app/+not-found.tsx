import type { ReactNode } from 'react'
import { BlankState, goBack, Page } from '@/components/ui'

export default function NotFoundScreen(): ReactNode {
  return (
    <Page>
      <BlankState
        icon="compass"
        title="Nothing here"
        message="That link does not lead to a screen in Cuepin."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Page>
  )
}
