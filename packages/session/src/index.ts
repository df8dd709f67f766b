export type { Account } from './account.ts'
export type { SessionServices } from './services.ts'
export { createSession, type Session, type SessionState } from './session.ts'
export type { SignInReturn } from './signIn.ts'
