import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'
import { colors, fontSizes, radii, spacing } from './tokens.ts'

function inPixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]))
}

/** The tokens as Tailwind's `theme.extend`: `bg-card`, `text-row`, `rounded-lg`, `px-gutter`. */
export const tailwindTheme = {
  colors,
  borderRadius: inPixels(radii),
  fontSize: inPixels(fontSizes),
  spacing: inPixels(spacing)
}

// tailwind-merge must be told our sizes, or it takes `text-row` for a colour and drops it when
// `text-quiet` follows.
const merge = extendTailwindMerge({
  extend: {
    theme: { spacing: Object.keys(spacing), borderRadius: Object.keys(radii) },
    classGroups: { 'font-size': [{ text: Object.keys(fontSizes) }] }
  }
})

/** Joins class names. Where two set the same property, the later one stays. */
export function joinClasses(...classes: ClassValue[]): string {
  return merge(clsx(classes))
}
