import { useConsentQuestion, useYouTubeConsent } from '@cuepin/features/youtube'
import { Captions } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui'
import { ConsentDialog } from './ConsentDialog'

/** The extension has no Setup, so the Library offers the question until it is answered. */
export function ConsentBanner(): ReactNode {
  const { consent } = useYouTubeConsent()
  const question = useConsentQuestion()
  if (consent !== 'unasked') return null

  return (
    <div className="mx-card mt-2.5 flex items-center gap-2.5 rounded-lg border border-accent/30 bg-accent/10 py-1 pl-3 pr-1">
      <Captions size={18} className="text-accent" />
      <p className="flex-1">Get words from YouTube</p>
      <Button variant="plain" onClick={() => question.open()}>
        Set up
      </Button>
      <ConsentDialog question={question} />
    </div>
  )
}
