import { logError } from '@cuepin/core'
import { createHashRouter, type RouteObject } from 'react-router'
import { RouterProvider } from 'react-router/dom'
import { Boards } from '@/components/boards/Boards'
import { ClipOrderScreen } from '@/components/boards/ClipOrderScreen'
import { RecentlyDeletedScreen } from '@/components/deletions/RecentlyDeletedScreen'
import { AppLayout } from '@/components/layout/AppLayout'
import { CrashScreen } from '@/components/layout/CrashScreen'
import { Library } from '@/components/library/Library'
import { Settings } from '@/components/settings/Settings'
import { isInPanel, onPanelRoute } from '@/services/panel'
import { captureInFrontTab } from '@/services/youtubeTabs'
import { onShortcut } from '@/watchPage/shortcut'
import { renderPage } from './renderPage'

// These two screens show notes. TipTap is half of the code, and the list should not wait for it.
const clipEditor: RouteObject = {
  path: 'clips/:clipId',
  lazy: { Component: async () => (await import('@/components/editor/ClipScreen')).ClipScreen }
}
const reel: RouteObject = {
  path: '/reel',
  lazy: { Component: async () => (await import('@/components/reel/ReelScreen')).ReelScreen }
}

// These two screens load later too, because they bring the Markdown and YAML parsers.
const addClip: RouteObject = {
  path: '/add-clip',
  lazy: {
    Component: async () => (await import('@/components/imports/AddClipScreen')).AddClipScreen
  }
}
const importClips: RouteObject = {
  path: '/import',
  lazy: { Component: async () => (await import('@/components/imports/ImportScreen')).ImportScreen }
}

const videoPage: RouteObject = {
  path: 'videos/:videoId',
  lazy: { Component: async () => (await import('@/components/video/VideoScreen')).VideoScreen }
}

const router = createHashRouter([
  {
    Component: AppLayout,
    ErrorBoundary: CrashScreen,
    HydrateFallback: () => null,
    children: [
      { path: '/', Component: Library, children: [clipEditor, videoPage] },
      addClip,
      importClips,
      { path: '/boards', Component: Boards },
      { path: '/boards/:boardId/order', Component: ClipOrderScreen },
      reel,
      { path: '/settings', Component: Settings },
      { path: '/settings/deleted', Component: RecentlyDeletedScreen }
    ]
  }
])

if (isInPanel()) {
  onPanelRoute((route) => void router.navigate(route))
  onShortcut(() => void captureInFrontTab())
}
renderPage(<RouterProvider router={router} onError={logError} />)
