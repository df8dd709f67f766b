import { countOf, type ShownVideo } from '@cuepin/core'

const DETAILS = [
  {
    field: 'uploadedOn',
    name: 'upload date',
    remedy: 'Add the date with the pencil beside a clip’s title.'
  },
  {
    field: 'youtubeVideoId',
    name: 'link',
    remedy: 'Add the link where a clip says “Link missing”.'
  }
] as const

/** Says what the references of these videos lack. Null if they are complete. */
export function describeMissingDetails(videos: ShownVideo[]): string | null {
  const gaps: { name: string; remedy: string; count: number }[] = []
  for (const { field, name, remedy } of DETAILS) {
    const count = videos.filter((video) => !video[field]).length
    if (count > 0) gaps.push({ name, remedy, count })
  }
  if (gaps.length === 0) return null

  const advice = gaps.map(({ remedy }) => remedy).join(' ')
  if (videos.length === 1) {
    return `This video has no ${gaps.map(({ name }) => name).join(' or ')}. ${advice}`
  }
  const clauses = gaps.map(
    ({ name, count }) => `${countOf(count, 'video has', 'videos have')} no ${name}`
  )
  return `${clauses.join(', and ')}. ${advice}`
}
