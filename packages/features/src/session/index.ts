export * from './blockedScreens.ts'
export * from './keptLibrary.ts'
export * from './useSessionAction.ts'
