import { countOf, type ShownVideo } from '@cuepin/core'

const DETAILS = [
  { field: 'uploadedOn', name: 'upload date' },
  { field: 'youtubeVideoId', name: 'link' }
] as const

/** Says what the references of these videos lack. Null if they are complete. */
export function describeMissingDetails(videos: ShownVideo[]): string | null {
  const gaps: { name: string; count: number }[] = []
  for (const { field, name } of DETAILS) {
    const count = videos.filter((video) => !video[field]).length
    if (count > 0) gaps.push({ name, count })
  }
  if (gaps.length === 0) return null

  const advice = 'Add what is missing in the clip editor.'
  if (videos.length === 1) {
    return `This video has no ${gaps.map(({ name }) => name).join(' or ')}. ${advice}`
  }
  const clauses = gaps.map(
    ({ name, count }) => `${countOf(count, 'video has', 'videos have')} no ${name}`
  )
  return `${clauses.join(', and ')}. ${advice}`
}
