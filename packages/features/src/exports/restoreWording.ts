import { countOf } from '@cuepin/core'
import type { RestorePreview } from '@cuepin/library'
import { compact } from 'es-toolkit'

export interface RestoreChange {
  isAddition: boolean
  text: string
}

const adds = (what: string): RestoreChange => ({ isAddition: true, text: `Adds ${what}` })
const updates = (what: string): RestoreChange => ({ isAddition: false, text: `Updates ${what}` })

/** Each kind of change that restoring would make, deleted clips and boards aside. */
export function describeChanges(preview: RestorePreview): RestoreChange[] {
  const { newClips, newBoards, updatedClips, changesSettings, changesAnything } = preview
  const changes = compact([
    newClips > 0 && adds(countOf(newClips, 'clip')),
    newBoards > 0 && adds(countOf(newBoards, 'board')),
    updatedClips > 0 && updates(`${countOf(updatedClips, 'clip')} with later edits`),
    changesSettings && updates('your capture settings')
  ])
  if (changes.length > 0 || !changesAnything) return changes
  return [updates('boards, video details, summaries, spoken words or transcripts')]
}

/** The offer to bring back what was deleted since the backup. Null if nothing was. */
export function describeDeleted({
  deletedClips,
  deletedBoards
}: RestorePreview): { title: string; detail: string } | null {
  if (deletedClips + deletedBoards === 0) return null
  const since = 'Deleted since this backup was made'
  return {
    title: `Bring back ${clipsAndBoards(deletedClips, deletedBoards)}`,
    detail: deletedBoards > 0 ? `${since}. A board gets its clips back too` : since
  }
}

export function describeRestored(preview: RestorePreview, broughtBackDeleted: boolean): string {
  const { newClips, newBoards, updatedClips, deletedClips, deletedBoards } = preview
  const clips = newClips + updatedClips + (broughtBackDeleted ? deletedClips : 0)
  const boards = newBoards + (broughtBackDeleted ? deletedBoards : 0)
  return `Restored ${clipsAndBoards(clips, boards) || 'the backup'}`
}

function clipsAndBoards(clips: number, boards: number): string {
  return compact([
    clips > 0 && countOf(clips, 'clip'),
    boards > 0 && countOf(boards, 'board')
  ]).join(' and ')
}
