import type { KeyboardEvent } from 'react'

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 }

/** The arrow keys walk from the search field down through the rows, and back. */
export function moveBetweenRows(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key]
  if (!step || event.nativeEvent.isComposing) return
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>('[type=search], [data-row]')]
  const index = stops.findIndex((stop) => stop === event.target)
  if (index === -1) return
  event.preventDefault()
  stops[index + step]?.focus()
}

/** For when a clip or a video closes with the focus inside it. */
export function returnFocusToRow(id: string): void {
  if (document.activeElement !== document.body) return
  document.querySelector<HTMLElement>(`[data-row="${CSS.escape(id)}"]`)?.focus()
}
