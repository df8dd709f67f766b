import { countOf } from '@cuepin/core'
import type { RestorePreview } from '@cuepin/library'
import { compact } from 'es-toolkit'

/** One line for each kind of change that restoring would make, deleted clips aside. */
export function describeChanges(preview: RestorePreview): string[] {
  const { newClips, newBoards, updatedClips, changesSettings, changesAnything } = preview
  const lines = compact([
    newClips > 0 && `Adds ${countOf(newClips, 'clip')}`,
    newBoards > 0 && `Adds ${countOf(newBoards, 'board')}`,
    updatedClips > 0 && `Updates ${countOf(updatedClips, 'clip')} with later edits`,
    changesSettings && 'Updates your capture settings'
  ])
  if (lines.length > 0 || !changesAnything) return lines
  return ['Updates boards, video details, summaries or spoken words']
}

export function describeRestored(preview: RestorePreview, broughtBackDeleted: boolean): string {
  const { newClips, newBoards, updatedClips, deletedClips } = preview
  const clips = newClips + updatedClips + (broughtBackDeleted ? deletedClips : 0)
  const counts = compact([
    clips > 0 && countOf(clips, 'clip'),
    newBoards > 0 && countOf(newBoards, 'board')
  ])
  return `Restored ${counts.join(' and ') || 'the backup'}`
}
