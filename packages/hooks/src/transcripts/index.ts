export * from './useTranscript.ts'
export * from './useTranscriptInput.ts'
