export * from './useSpokenWords.ts'
export * from './useTranscript.ts'
export * from './useTranscriptInput.ts'
export * from './useWordsForm.ts'
