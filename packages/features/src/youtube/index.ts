export * from './useYouTubeConsent.ts'
