import type { ClipQuery } from '@cuepin/library'
import { z } from 'zod'

const paramsSchema = z.object({
  search: z.string().optional(),
  boardId: z.string().optional(),
  tag: z.string().optional(),
  videoId: z.string().optional(),
  sort: z.enum(['newest', 'title', 'start', 'board']).optional()
})

/** The route, in either app, that plays the clips of a list in that list's order. */
export function reelRoute(query: ClipQuery): `/reel?${string}` {
  const params: string[] = []
  for (const [name, value] of Object.entries(paramsSchema.parse(query))) {
    if (value) params.push(`${name}=${encodeURIComponent(value)}`)
  }
  return `/reel?${params.join('&')}`
}

/** Reads back what `reelRoute` wrote. */
export function reelQuery(params: unknown): ClipQuery {
  const query = paramsSchema.safeParse(params).data ?? {}
  return { sort: query.boardId ? 'board' : 'title', ...query }
}
