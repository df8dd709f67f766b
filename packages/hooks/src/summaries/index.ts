export * from './useSummary.ts'
