export * from './captureWording.ts'
export { repeatsMoment, STEPS_SEC, type Moment, type Playback } from './moment.ts'
export { openMoments, type Moments, type MomentsState } from './moments.ts'
