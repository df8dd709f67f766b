import { colors, fontSizes, radii, spacing } from '@cuepin/theme'

/** In rem, so that text follows the size chosen in the browser. */
const text = (size: keyof typeof fontSizes): string => `${fontSizes[size] / 16}rem`

export const stylesheet = `
  * { box-sizing: border-box; margin: 0; }
  html { color-scheme: dark; background: ${colors.page}; color: ${colors.ink}; }
  body { font: ${text('input')}/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  main { max-width: 26rem; margin: 0 auto; padding: max(24px, 20vh - 104px) ${spacing.gutter}px 24px; }

  header { display: flex; align-items: center; gap: 6px; font-size: ${text('section')}; font-weight: 600; }
  header svg { width: 28px; margin-left: -4px; }
  h1 { margin: 20px 0 8px; font-size: ${text('empty')}; line-height: 1.2; }
  p { color: ${colors.quiet}; }
  strong { color: ${colors.ink}; font-weight: 600; }

  label { display: block; margin: 20px 0 6px; font-size: ${text('row')}; font-weight: 600; }
  input, button, a { min-height: ${spacing.control}px; border-radius: ${radii.md}px; font: inherit; }
  :focus-visible { outline: 2px solid ${colors.accent}; outline-offset: 2px; }
  input { width: 100%; padding: 0 14px; border: 1px solid ${colors.line}; background: ${colors.card}; color: inherit; }
  input:focus-visible { outline-offset: -1px; }
  input[aria-invalid] { border-color: ${colors.danger}; outline-color: ${colors.danger}; }
  #code { font-size: ${text('header')}; font-variant-numeric: tabular-nums; letter-spacing: 0.2em; }
  #problem { margin-top: 8px; color: ${colors.danger}; font-size: ${text('row')}; }

  button, a { padding: 0; border: 0; background: none; color: ${colors.accent}; cursor: pointer; }
  button, a { font-size: ${text('row')}; font-weight: 600; text-decoration: none; }
  a { display: flex; align-items: center; }
  button:hover, a:hover { filter: brightness(1.15); }
  button:active, a:active { opacity: 0.7; }
  .main { width: 100%; margin-top: ${spacing.card}px; background: ${colors.accent}; color: ${colors.onAccent}; }
  .other-ways { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 24px; margin-top: 8px; }
`
