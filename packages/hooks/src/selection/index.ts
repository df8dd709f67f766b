export * from './useClipActions.ts'
export * from './useSelection.ts'
