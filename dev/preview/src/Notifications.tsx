import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Action } from './fields'
import { phone } from './phone'

/** What Android's notification shade would hold. */
export function Notifications(): ReactNode {
  const { store, emit } = phone.captureDevice
  const { notification, isRunning, permissions } = useStore(store)

  if (!permissions.postNotifications) return <p className="text-quiet">Not allowed</p>
  if (isRunning) {
    return (
      <div className="flex items-center justify-between">
        The bubble is on
        <Action label="Stop" onClick={() => emit('stopPressed')} />
      </div>
    )
  }
  return (
    <p className="text-quiet">
      {notification ? `${notification.title}. ${notification.body}` : 'None'}
    </p>
  )
}
