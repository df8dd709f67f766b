import { countOf, type ShownVideo } from '@cuepin/core'

const DETAILS = [
  { field: 'uploadedOn', name: 'upload date' },
  { field: 'youtubeVideoId', name: 'link' }
] as const

/** Says what the references of these videos lack. Null if they are complete. */
export function describeMissingDetails(videos: ShownVideo[]): string | null {
  const gaps = DETAILS.map(({ field, name }) => ({
    name,
    count: videos.filter((video) => !video[field]).length
  })).filter(({ count }) => count > 0)
  if (gaps.length === 0) return null

  const lack =
    videos.length === 1
      ? `This video has no ${gaps.map(({ name }) => name).join(' or ')}`
      : gaps
          .map(({ name, count }) => `${countOf(count, 'video has', 'videos have')} no ${name}`)
          .join(', and ')
  return `${lack}. Add what is missing in the clip editor.`
}
