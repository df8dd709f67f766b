import { countOf, describeError, textOfFile, type OutputFile } from '@cuepin/core'
import { useState } from 'react'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { PlatformActions } from '../platformActions.ts'
import type { Progress } from '../useLongWork.ts'
import type { ClipSource } from './clipSource.ts'
import { useExportRun } from './useExportRun.ts'

/** A longer text is saved as a file, since Android's share sheet or a messenger may not take it. */
const LONGEST_MESSAGE = 60_000

interface ShareChoice {
  title: string
  detail: string
  progress: Progress | null
}

export interface ShareChoices {
  /** "12 clips". */
  summary: string
  warning: string | null
  notes: { title: string; detail: string; isOn: boolean; onChange: (isOn: boolean) => void }
  /** `send` is there only on a device with a share sheet. */
  links: ShareChoice & { send?: () => void; copy: () => void }
  page: ShareChoice & { save: () => void }
  problem: string | null
}

/** The choice to include notes is never remembered, so that no note is shared by accident. */
export function useShare(
  { title, query }: ClipSource,
  platform: PlatformActions,
  onDone: () => void
): ShareChoices {
  const { shareText, saveFile, downloadThumbnail } = platform
  const [includesNotes, setIncludesNotes] = useState(false)
  const run = useExportRun(onDone)
  const { data: counts, error } = useLibraryQuery(['shareCounts', query], async ({ clips }) => ({
    all: await clips.count(query),
    unlinked: await clips.count({ ...query, hasLink: false })
  }))
  const isOneClip = (counts?.all ?? query.ids?.length) === 1
  const job = { title, query, includesNotes, downloadThumbnail }

  function giveLinksTo(take: (text: string) => Promise<void>): void {
    async function deliver(file: OutputFile): Promise<void> {
      const text = await textOfFile(file)
      return text.length > LONGEST_MESSAGE ? saveFile({ ...file, parts: [text] }) : take(text)
    }
    run.start({ ...job, format: 'linkList', deliver })
  }

  async function copyLinks(text: string): Promise<void> {
    await platform.copy(text)
    platform.showToast(isOneClip ? 'Link copied' : 'Links copied')
  }

  return {
    summary: counts ? countOf(counts.all, 'clip') : 'Counting the clips…',
    warning: counts?.unlinked ? describeUnlinked(counts.unlinked) : null,
    notes: {
      title: isOneClip ? 'Include my note' : 'Include my notes',
      detail: 'Summaries and spoken words are never shared',
      isOn: includesNotes,
      onChange: setIncludesNotes
    },
    links: {
      title: isOneClip ? 'Timed link' : 'Timed links',
      detail: 'For a message or a mail',
      progress: run.progressOf('linkList'),
      send: shareText && (() => giveLinksTo(shareText)),
      copy: () => giveLinksTo(copyLinks)
    },
    page: {
      title: 'Web page',
      detail: 'One file with thumbnails, to open or print',
      progress: run.progressOf('webPage'),
      save: () => run.start({ ...job, format: 'webPage', deliver: saveFile })
    },
    problem: error ? describeError(error) : run.problem
  }
}

function describeUnlinked(count: number): string {
  return `${countOf(count, 'clip has', 'clips have')} no link yet, and will show only a title and times.`
}
