export type { DraftFields, DraftKind } from './draftKinds.ts'
export * from './useDraft.ts'
export * from './useUnfinishedWork.ts'
