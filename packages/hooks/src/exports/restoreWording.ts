import { countOf } from '@cuepin/core'
import type { RestorePreview } from '@cuepin/library'
import { compact } from 'es-toolkit'

export interface RestoreChange {
  isAddition: boolean
  text: string
}

const adds = (what: string): RestoreChange => ({ isAddition: true, text: `Adds ${what}` })
const updates = (what: string): RestoreChange => ({ isAddition: false, text: `Updates ${what}` })

/** Each kind of change that restoring would make, deleted clips aside. */
export function describeChanges(preview: RestorePreview): RestoreChange[] {
  const { newClips, newBoards, updatedClips, changesSettings, changesAnything } = preview
  const changes = compact([
    newClips > 0 && adds(countOf(newClips, 'clip')),
    newBoards > 0 && adds(countOf(newBoards, 'board')),
    updatedClips > 0 && updates(`${countOf(updatedClips, 'clip')} with later edits`),
    changesSettings && updates('your capture settings')
  ])
  if (changes.length > 0 || !changesAnything) return changes
  return [updates('boards, video details, summaries or spoken words')]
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
