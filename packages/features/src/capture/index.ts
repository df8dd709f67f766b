export { STEPS_SEC, stepLabel, type Moment, type Playback } from './moment.ts'
export { openMoments, type Moments, type MomentsState } from './moments.ts'
