import type { Permission } from '@/capture/device'
import type { IconName } from '@/components/ui'

export interface PermissionGuide {
  permission: Permission
  title: string
  icon: IconName
  /** What Cuepin does with it, and what it does not. */
  purpose: string
  /** What to do on the page that Android opens. */
  step: string
}

export const PERMISSIONS: PermissionGuide[] = [
  {
    permission: 'overlay',
    title: 'Display over other apps',
    icon: 'layers',
    purpose: 'Floats the bubble over YouTube. Cuepin cannot see your screen.',
    step: 'Find Cuepin in the list and switch it on.'
  },
  {
    permission: 'notificationAccess',
    title: 'Notification access',
    icon: 'play-circle',
    purpose:
      'Gives the title and time of the video that is playing. Cuepin reads no notifications.',
    step: 'Android shows the same warning for every app that asks.'
  },
  {
    permission: 'postNotifications',
    title: 'Post notifications',
    icon: 'bell',
    purpose: 'Says when the bubble is running or capture is off, and nothing else.',
    step: 'Optional.'
  }
]
