import type { LookUpTitle, YouTubeFacts } from '@cuepin/core'
import type { Library } from '@cuepin/library'

/** What the library knows of a YouTube video, or else what a look-up says. The rest is blank. */
export async function findFacts(
  youtubeVideoId: string,
  library: Library,
  lookUpTitle: LookUpTitle
): Promise<Required<YouTubeFacts>> {
  const known = await library.videos.knownFacts(youtubeVideoId)
  const lookedUp = known.title ? null : await lookUpTitle(youtubeVideoId)
  return { ...known, ...lookedUp, youtubeVideoId }
}
