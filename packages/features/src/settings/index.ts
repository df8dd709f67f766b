export * from './accountSettings.ts'
export * from './captureSettings.ts'
export * from './syncSettings.ts'
