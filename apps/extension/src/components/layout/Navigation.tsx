import { useSyncStatus } from '@cuepin/features'
import { Film, Folder, Maximize2, Settings } from 'lucide-react'
import type { ReactNode } from 'react'
import { Link, useLocation } from 'react-router'
import { browser } from 'wxt/browser'
import { syncIcon } from '@/components/settings/SyncSection'
import { IconButton, Wordmark } from '@/components/ui'
import { isInPanel } from '@/services/panel'

const NAV_LINKS = [
  { path: '/', label: 'Library', icon: Film },
  { path: '/boards', label: 'Boards', icon: Folder },
  { path: '/settings', label: 'Settings', icon: Settings }
]

/** A row of tabs in the panel, and a sidebar in a wide window. */
export function Navigation(): ReactNode {
  const { pathname } = useLocation()
  const current = NAV_LINKS.find(({ path }) => path === pathname)?.path ?? '/'

  return (
    <nav className="flex shrink-0 gap-0.5 border-b px-2 py-1.5 lg:w-52 lg:flex-col lg:border-b-0 lg:border-r lg:px-3 lg:pb-3 lg:pt-0">
      <Wordmark className="px-2 max-lg:hidden" />
      {NAV_LINKS.map(({ path, label, icon: Icon }) => (
        <Link
          key={path}
          to={path}
          aria-current={path === current && 'page'}
          className="flex h-10 items-center gap-3 rounded-md px-2.5 font-semibold text-quiet hover:text-ink aria-[current=page]:bg-raised aria-[current=page]:text-accentSoft"
        >
          <Icon size={18} className="max-lg:hidden" />
          {label}
        </Link>
      ))}
      <SyncLink />
      {isInPanel() && (
        <IconButton
          icon={Maximize2}
          label="Open in a tab"
          className="shrink"
          onClick={() => void browser.tabs.create({ url: '/library.html' })}
        />
      )}
    </nav>
  )
}

function SyncLink(): ReactNode {
  const status = useSyncStatus()
  const { Icon, isWarning } = syncIcon(status)

  return (
    <Link
      to="/settings"
      title={status.label}
      className="flex min-h-10 items-center gap-3 rounded-md text-meta text-quiet hover:bg-raised max-lg:ml-auto max-lg:w-10 max-lg:justify-center lg:mt-auto lg:px-2.5"
    >
      <Icon size={18} className={isWarning ? 'text-warning' : undefined} />
      <span className="max-lg:sr-only">{status.label}</span>
    </Link>
  )
}
