export type { Toasts, Undo } from '../platformActions.ts'
export { useBulkEditProgress } from './bulkEdit.ts'
export * from './useClipActions.ts'
export * from './useSelection.ts'
