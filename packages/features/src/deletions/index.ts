export * from './deletionWording.ts'
export * from './useOverruledDeletions.ts'
export * from './useRecentlyDeleted.ts'
