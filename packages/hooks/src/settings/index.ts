export * from './secondsSettings.ts'
export * from './syncWording.ts'
