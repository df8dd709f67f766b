export { STEPS_SEC, stepLabel, type Draft, type Playback } from './draft.ts'
export { openDrafts, type Drafts, type DraftsState } from './drafts.ts'
