import { boardColors, colors } from './tokens.ts'

const TINTS = boardColors.filter(({ value }) => value !== colors.quiet)
const DISC_PLACES = [
  { right: -24, top: -48 },
  { right: -16, bottom: -48 },
  { left: -36, top: -16 }
]

export interface TitleTile {
  /** Undefined if the title has no letter or digit. */
  initial?: string
  color?: string
  discPlace?: (typeof DISC_PLACES)[number]
}

/** Drawn where there is no thumbnail. The title decides it, so a video's clips all look alike. */
export function titleTile(title: string): TitleTile {
  const seed = [...title].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return {
    initial: /[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase(),
    color: TINTS[seed % TINTS.length]?.value,
    discPlace: DISC_PLACES[seed % DISC_PLACES.length]
  }
}
