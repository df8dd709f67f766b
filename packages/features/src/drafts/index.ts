export type { DraftFields, DraftKind } from './draftKinds.ts'
export * from './useDeletedClipDraft.ts'
export * from './useDraft.ts'
export * from './useContinueEditing.ts'
