import type { Corrections, TimeRange, VideoFacts, YouTubeFacts } from '@cuepin/core'
import { mapValues } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import type { EditTransaction } from '../edit.ts'
import type { LibraryContext } from '../context.ts'
import { readYouTubeVideo, saveFacts } from '../videos/youtubeVideos.ts'
import {
  clipsInScope,
  correctionsSinceLinked,
  readLinkGroup,
  seenApartFromLink,
  type LinkGroup,
  type LinkScope
} from './linkGroup.ts'
import { moveBack, moveToLink, type EditedRows } from './moveToLink.ts'

export interface LinkOptions {
  /** 'captures' if left out. */
  scope?: LinkScope
  /** Takes back the corrections that were made to the old video since the clip got its link. */
  undoCorrections?: boolean
}

export interface LinkChangePreview {
  /** What the clip knows of its video apart from its link. */
  seen: VideoFacts
  /** The clips that a new link would go to, by start. */
  clips: Record<LinkScope, TimeRange[]>
  /** Whether `undoCorrections` would take anything back. */
  hasCorrections: boolean
}

export interface LinkChange {
  /** YouTube ids. They are equal if nothing changed. */
  from: string | null
  to: string | null
  /** The clips whose link changed, by start. */
  clips: TimeRange[]
  before: EditedRows
  undoneCorrections: Partial<Corrections>
}

export interface ClipLinks {
  previewLinkChange: (id: string) => Promise<LinkChangePreview>
  /** Gives, changes or removes the link of a clip, and of the others in the scope. */
  setLink: (id: string, link: YouTubeFacts | null, options?: LinkOptions) => Promise<LinkChange>
  undoLinkChange: (change: LinkChange) => Promise<void>
}

export function createClipLinks(context: LibraryContext): ClipLinks {
  return {
    previewLinkChange: (id) => context.database.read((sqlite) => previewLinkChange(sqlite, id)),
    setLink: (id, link, options = {}) => context.edit((tx) => setLink(tx, id, link, options)),
    undoLinkChange: (change) => context.edit((tx) => undoLinkChange(tx, change))
  }
}

async function previewLinkChange(sqlite: Sqlite, id: string): Promise<LinkChangePreview> {
  const group = await readLinkGroup(sqlite, id)
  return {
    seen: seenApartFromLink(group.clip, group.row, group.known),
    clips: {
      captures: rangesInScope(group, 'captures'),
      thisClip: rangesInScope(group, 'thisClip'),
      everyClip: rangesInScope(group, 'everyClip')
    },
    hasCorrections: Object.keys(correctionsSinceLinked(group)).length > 0
  }
}

async function setLink(
  tx: EditTransaction,
  id: string,
  link: YouTubeFacts | null,
  { scope = 'captures', undoCorrections }: LinkOptions
): Promise<LinkChange> {
  const group = await readLinkGroup(tx.sqlite, id)
  const from = group.row.youtubeVideoId
  const to = link?.youtubeVideoId ?? null
  if (to === from) {
    return { from, to, clips: [], before: { videos: [], clips: [] }, undoneCorrections: {} }
  }

  const before = await moveToLink(tx, group, scope, link)
  const undoneCorrections = undoCorrections ? correctionsSinceLinked(group) : {}
  await setCorrections(
    tx,
    from,
    mapValues(undoneCorrections, () => null)
  )
  if (link) await saveFacts(tx, link)
  return { from, to, clips: rangesInScope(group, scope), before, undoneCorrections }
}

async function undoLinkChange(tx: EditTransaction, change: LinkChange): Promise<void> {
  await moveBack(tx, change.before)
  await setCorrections(tx, change.from, change.undoneCorrections)
}

async function setCorrections(
  tx: EditTransaction,
  youtubeVideoId: string | null,
  corrections: Partial<Corrections>
): Promise<void> {
  if (!youtubeVideoId) return
  const known = await readYouTubeVideo(tx.sqlite, youtubeVideoId)
  await tx.update('youtubeVideos', [known], corrections)
}

function rangesInScope(group: LinkGroup, scope: LinkScope): TimeRange[] {
  return clipsInScope(group, scope).map(({ startMs, endMs }) => ({ startMs, endMs }))
}
