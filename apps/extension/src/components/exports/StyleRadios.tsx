import { CITATION_STYLES } from '@cuepin/core'
import type { StyleChoice } from '@cuepin/features/exports'
import type { ReactNode } from 'react'

export function StyleRadios({ choice }: { choice: StyleChoice }): ReactNode {
  return (
    <div role="radiogroup" aria-label="Style" className="flex gap-1.5">
      {CITATION_STYLES.map((style) => (
        <label
          key={style}
          className="grid h-9 flex-1 cursor-pointer place-items-center rounded-md border bg-card text-meta font-semibold outline-2 outline-offset-1 outline-accentSoft hover:bg-raised has-[:checked]:border-accent has-[:checked]:bg-accent has-[:checked]:text-onAccent has-[:focus-visible]:outline"
        >
          <input
            type="radio"
            name="style"
            className="sr-only"
            checked={style === choice.style}
            onChange={() => choice.chooseStyle(style)}
          />
          {style}
        </label>
      ))}
    </div>
  )
}
