import { joinClasses } from '@cuepin/theme'
import { MousePointerClick } from 'lucide-react'
import type { ReactNode } from 'react'
import { useOutlet } from 'react-router'
import { BlankState } from '@/components/ui'
import { ClipBrowser } from './ClipBrowser'

/** The editor stands beside the list in a wide window, and covers it in the panel. */
export function Library(): ReactNode {
  const editor = useOutlet()

  return (
    <div className="relative flex h-full">
      <div
        className={joinClasses(
          'w-full shrink-0 md:w-96 md:border-r xl:w-[28rem]',
          editor && 'max-md:invisible'
        )}
      >
        <ClipBrowser />
      </div>
      <div
        className={joinClasses(
          'flex min-w-0 flex-1',
          editor ? 'inset-0 max-md:absolute' : 'max-md:hidden'
        )}
      >
        {editor ?? (
          <BlankState
            icon={MousePointerClick}
            title="Open a clip"
            message="Its times, note, summary and spoken words show here."
          />
        )}
      </div>
    </div>
  )
}
