import {
  countOf,
  endsPastVideo,
  formatRange,
  formatTime,
  sharedFacts,
  type FullClip,
  type ShownVideo,
  type TimeRange,
  type VideoFacts,
  type VideoMatch
} from '@cuepin/core'
import type { LinkChange, LinkChangePreview, LinkScope } from '@cuepin/library'

const MOST_CLIPS_NAMED = 4

export const LINK_MISSING = 'Link missing – paste or share link'

export const LINK_PLACEHOLDER = 'https://youtu.be/…'

export const ADD_LINK_FIRST = 'Add link first'

export const USE_THIS_LINK = 'Use this link'

export const FIND_LINK = { title: 'Which video is it?', searchYouTube: 'Search on YouTube' }

export const CHANGE_LINK = { title: 'Change link', label: 'New link', remove: 'Remove link' }

export const AUTOMATIC_LINK = { message: 'Cuepin found this link.', remove: 'Not this video' }

export const UNDO_CORRECTIONS = {
  title: 'Undo my edits to the old video',
  detail: 'For a title, channel or date that you changed while the link was wrong.'
}

export const WRONG_VIDEO_QUESTION = {
  title: 'Is this the same video?',
  message: 'The link has another title and another channel.',
  seenLabel: 'You clipped',
  linkedLabel: 'The link leads to',
  confirmLabel: 'Use it anyway'
}

/** A link that seems to lead to another video than the one that was clipped. */
export interface WrongVideoQuestion {
  seen: VideoFacts
  linked: VideoFacts
  confirm: () => void
  cancel: () => void
}

export interface ScopeChoice {
  scope: LinkScope
  title: string
  detail: string
}

/** "3 clips, at 1:00, 4:50 and 12:07". */
export function nameClips(clips: TimeRange[]): string {
  const starts = clips.slice(0, MOST_CLIPS_NAMED).map(({ startMs }) => formatTime(startMs))
  if (clips.length > starts.length) starts.push(`${clips.length - starts.length} more`)

  return `${countOf(clips.length, 'clip')}, at ${joinWithAnd(starts)}`
}

/** What a search result has in common with the clipped video: "Same title and length". */
export function describeLikeness(video: ShownVideo, match: VideoMatch): string | null {
  const facts = sharedFacts(video, match)
  return facts.length > 0 ? `Same ${joinWithAnd(facts)}` : null
}

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
function joinWithAnd(words: string[]): string {
  if (words.length <= 1) return words.join('')
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`
}

/** Nothing when the link goes only to the clip that is on screen. */
export function firstLinkHint(clips: TimeRange[]): string | undefined {
  return clips.length > 1 ? `The link goes to ${nameClips(clips)}.` : undefined
}

export function oneClipHint(clip: TimeRange): string {
  return `Only the clip at ${formatRange(clip)} changes. Its times and note stay.`
}

/** The different sets of clips that a changed link can go to. The first is the default. */
export function scopeChoices({ clips }: LinkChangePreview): ScopeChoice[] {
  const choices: ScopeChoice[] = []
  function offer(scope: LinkScope, title: string): void {
    choices.push({ scope, title, detail: nameClips(clips[scope]) })
  }

  if (clips.captures.length > 1) offer('captures', 'All captured from this video')
  offer('thisClip', 'Only this clip')
  if (clips.everyClip.length > clips.captures.length) {
    offer('everyClip', 'Every clip with this link')
  }
  return choices
}

export function describeLinkChange({ from, to, clips }: LinkChange): string {
  if (!to) return `Link removed from ${nameClips(clips)}`
  if (!from) return `Link added to ${nameClips(clips)}`
  return `Link changed for ${nameClips(clips)}`
}

/** Null unless the clip ends after its video does. */
export function describePastEnd(clip: FullClip): string | null {
  if (!endsPastVideo(clip)) return null
  const length = formatTime(clip.video.durationMs ?? 0)
  return `This clip lies past the end of the video, which is ${length} long. Check its link and times.`
}
