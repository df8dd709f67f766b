import { countOf, formatRange, onOneLine, type UnreadLine } from '@cuepin/core'
import type { ImportPlan, PlannedClip } from '@cuepin/library'

export type PreviewItem = PlannedClip | UnreadLine

export interface PreviewTab {
  value: 'new' | 'skipped' | 'not read'
  /** "12 new". */
  label: string
  explanation: string
  items: PreviewItem[]
}

/** Only those that have something to list. */
export function previewTabs(plan: ImportPlan, unreadLines: UnreadLine[]): PreviewTab[] {
  const tabs: Omit<PreviewTab, 'label'>[] = [
    { value: 'new', explanation: 'These clips will be added.', items: plan.newClips },
    {
      value: 'skipped',
      explanation: 'You have these already, or the list repeats them.',
      items: plan.skippedClips
    },
    {
      value: 'not read',
      explanation: 'These lines give no clip.',
      items: [...plan.impossibleClips, ...unreadLines]
    }
  ]
  return tabs
    .filter(({ items }) => items.length > 0)
    .map((tab) => ({ ...tab, label: countOf(tab.items.length, tab.value, tab.value) }))
}

export interface PreviewRow {
  range?: string
  text: string
  detail: string
}

/** With `namesVideo`, a clip's row says which video it is from. */
export function previewRow(item: PreviewItem, namesVideo: boolean): PreviewRow {
  if ('reason' in item) return { text: item.text, detail: item.reason }
  const { title, youtubeVideoId } = item.video
  const videoName = title || (youtubeVideoId ? `youtu.be/${youtubeVideoId}` : '')
  return {
    range: formatRange(item),
    text: onOneLine(item.note) || 'No note',
    detail: namesVideo ? videoName : ''
  }
}
