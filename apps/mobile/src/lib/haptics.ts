import { noop } from 'es-toolkit'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

// Impacts need no activity, so they work over other apps too. A phone with no vibrator is no error.
function impact(style: ImpactFeedbackStyle): void {
  impactAsync(style).catch(noop)
}

export const haptics = {
  /** A step or a selection. */
  tick: () => impact(ImpactFeedbackStyle.Light),
  /** Something was saved. */
  confirm: () => impact(ImpactFeedbackStyle.Medium),
  /** Something was refused, or stopped at a limit. */
  refuse: () => impact(ImpactFeedbackStyle.Heavy)
}
