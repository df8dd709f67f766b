export type { RestorePreview } from './restore.ts'
export * from './wholeLibrary.ts'
