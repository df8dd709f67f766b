import type { ReactNode } from 'react'
import { BEHAVIOURS, type Behaviour } from '../../youtube/catalogue.ts'
import { previewYouTube } from '../../youtube/previewYouTube.ts'

function setBehaviour(behaviour: string): void {
  previewYouTube.behaviour = behaviour as Behaviour
}

export function YouTubeBehaviour(): ReactNode {
  return (
    <label className="flex items-center justify-between gap-3">
      Search and captions
      <select
        className="min-h-9 rounded-md border border-line bg-page px-2"
        onChange={({ target }) => setBehaviour(target.value)}
      >
        {BEHAVIOURS.map((behaviour) => (
          <option key={behaviour}>{behaviour}</option>
        ))}
      </select>
    </label>
  )
}
