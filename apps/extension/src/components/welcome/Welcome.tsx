import { describeKeptLibrary, WELCOME } from '@cuepin/features/session'
import type { StoredLibrary } from '@cuepin/session'
import { PenLine, Smartphone, Zap } from 'lucide-react'
import type { ReactNode } from 'react'
import { Card, Hint, Logo, Wordmark } from '@/components/ui'
import { useBackground, useSessionState } from '@/hooks/useBackground'
import { SessionActionButton } from './SessionActionButton'
import { SignInForm } from './SignInForm'

const POINTS = [
  { icon: Zap, text: 'One key on YouTube, and the video plays on' },
  { icon: PenLine, text: WELCOME.aboutNotes },
  { icon: Smartphone, text: 'Works offline, and syncs with your phone' }
]

export function Welcome(): ReactNode {
  const { keptLibraries } = useSessionState()

  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-5 px-gutter pb-gutter">
      <Wordmark className="-mb-3" />
      <PinnedVideo />
      <h1 className="text-empty font-bold leading-tight">{WELCOME.headline}</h1>
      <ul className="flex flex-col gap-2.5 text-quiet">
        {POINTS.map(({ icon: Icon, text }) => (
          <li key={text} className="flex items-center gap-3">
            <Icon size={18} className="text-accent" />
            {text}
          </li>
        ))}
      </ul>
      <SignInForm />
      {keptLibraries.map((library) => (
        <KeptLibrary key={`${library.serverUrl} ${library.email}`} library={library} />
      ))}
    </main>
  )
}

function KeptLibrary({ library }: { library: StoredLibrary }): ReactNode {
  const { message, erase } = describeKeptLibrary(library, useBackground().session)
  return (
    <Card className="flex-row items-center justify-between p-3">
      <Hint>{message}</Hint>
      <SessionActionButton action={erase} />
    </Card>
  )
}

function PinnedVideo(): ReactNode {
  return (
    <div aria-hidden className="rounded-xl border bg-card px-gutter pb-6 pt-9">
      <div className="ml-[38%] flex -translate-x-5 items-center gap-1 pb-2">
        <Logo size={40} />
        <span className="rounded-sm bg-raised px-2 py-1 text-meta font-semibold tabular-nums">
          12:07–12:37
        </span>
      </div>
      <div className="flex h-1 items-center rounded-full bg-line">
        <div className="h-1 w-[38%] rounded-l-full bg-quiet" />
        <div className="h-2 w-1/5 rounded-full bg-accent" />
      </div>
    </div>
  )
}
