export * from './blockedScreens.ts'
export * from './useSessionAction.ts'
export * from './welcome.ts'
