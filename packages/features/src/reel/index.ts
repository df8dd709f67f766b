export * from './reelRoute.ts'
export type { SkippedClip } from './reelState.ts'
export * from './useReel.ts'
export * from './useSkippedClips.ts'
