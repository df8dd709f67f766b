import { v5 as uuidFromName } from 'uuid'

/** Stored ids depend on this, so it must never change. */
const NAMESPACE = '5c0f6f0e-8d53-4b0a-9a6e-2f7d1c3b9e41'

/** An id that every device works out alike, so that two of them make one row and not two. */
export function derivedId(...parts: (string | number | null)[]): string {
  return uuidFromName(JSON.stringify(parts), NAMESPACE)
}

/** The id of the row that holds what is known of a YouTube video. */
export function youtubeRowId(youtubeVideoId: string): string {
  return derivedId('youtubeVideo', youtubeVideoId)
}

/**
 * A version 7 UUID, with the random bits of a version 4 one. Rows that are made one after another
 * then lie side by side in an index, where random ids would scatter a page of sync all over it.
 */
export function timeOrderedId(now: number, randomUuid: string): string {
  const time = Math.floor(now).toString(16).padStart(12, '0')
  const afterVersion = randomUuid.slice('00000000-0000-4'.length)
  return `${time.slice(0, 8)}-${time.slice(8)}-7${afterVersion}`
}
