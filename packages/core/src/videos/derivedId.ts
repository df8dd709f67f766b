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
