import { useEffect, useState, type ReactNode } from 'react'

export const PHONE_WINDOW = 'phone'
export const CONTROLS_ID = 'controls'

const openedAt = location.pathname + location.search

/** The page around the phone. The phone's window draws the controls, as it holds their state. */
export function PreviewPage(): ReactNode {
  // The path went to the frame. Clearing it keeps a reload from reusing a sign-in code.
  useEffect(() => history.replaceState(null, '', '/'), [])

  const hasMoved = useHasMovedToAnotherTab()
  if (hasMoved) {
    return (
      <main className="grid w-full place-items-center bg-page p-gutter text-input text-ink">
        The preview is open in another tab. Reload to bring it back here.
      </main>
    )
  }

  return (
    <main className="w-full overflow-auto bg-page text-row text-ink [color-scheme:dark] md:flex md:flex-wrap md:items-center md:justify-center md:gap-8 md:p-4">
      <iframe
        name={PHONE_WINDOW}
        title="Phone"
        src={openedAt}
        className="box-content h-[calc(100dvh-48px)] w-full shrink-0 border-line data-[landscape]:h-[390px] data-[landscape]:w-[800px] md:max-h-[844px] md:w-[390px] md:rounded-[28px] md:border-4"
      />
      <aside className="border-t border-line bg-card px-gutter pb-gutter md:w-80 md:rounded-xl md:border">
        <a href={`#${CONTROLS_ID}`} className="flex h-control items-center font-semibold">
          Preview controls<span className="ml-auto md:hidden">↓</span>
        </a>
        <div id={CONTROLS_ID} className="peer" />
        <p className="hidden text-quiet peer-empty:block">
          Building the app. The first time takes a minute or two.
        </p>
      </aside>
    </main>
  )
}

/** Only one tab can hold the phone's database, so the newest tab takes the lock from the others. */
function useHasMovedToAnotherTab(): boolean {
  const [hasMoved, setHasMoved] = useState(false)
  useEffect(() => {
    const forever = (): Promise<never> => new Promise(() => {})
    navigator.locks.request(PHONE_WINDOW, { steal: true }, forever).catch(() => setHasMoved(true))
  }, [])
  return hasMoved
}
