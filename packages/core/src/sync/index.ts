export * from './change.ts'
export * from './protocol.ts'
