import { colors } from './tokens.ts'

/** Cuepin's mark on a 24 by 24 grid: a pin with a play triangle cut out by the even-odd rule. */
export const logoPath =
  'M12 1.5a8.25 8.25 0 0 0-8.25 8.25c0 4.9 5.1 10.2 7.4 12.35a1.25 1.25 0 0 0 1.7 0c2.3-2.15 7.4-7.45 7.4-12.35A8.25 8.25 0 0 0 12 1.5Z' +
  'M9.5 6.9v5.7a.7.7 0 0 0 1.05.6l4.9-2.85a.7.7 0 0 0 0-1.2l-4.9-2.85a.7.7 0 0 0-1.05.6Z'

export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" aria-hidden="true"><path fill="${colors.accent}" fill-rule="evenodd" d="${logoPath}"/></svg>`
