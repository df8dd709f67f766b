const EMBEDDING_REFUSED = 'This video plays only on YouTube'

const PROBLEMS: Record<number, string> = {
  2: 'YouTube does not know this link',
  100: 'This video is private or has been removed',
  101: EMBEDDING_REFUSED,
  150: EMBEDDING_REFUSED
}

/** The words for an error code of YouTube's embedded player. */
export function playerProblem(code: number): string {
  return PROBLEMS[code] ?? 'YouTube could not play this video here'
}
