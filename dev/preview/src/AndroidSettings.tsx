import { PERMISSIONS, type PermissionGuide } from '@cuepin/mobile/components/setup/Permissions'
import { useServices } from '@cuepin/mobile/services/services'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Action, Toggle } from './fields'
import { phone } from './phone'

const { store, setPermissions } = phone.captureDevice

/** The page of Android's settings that a row of Setup opens. */
export function AndroidSettings(): ReactNode {
  const page = useStore(store, (state) => state.settingsPage)
  if (!page) return null
  const guide = PERMISSIONS.find(({ permission }) => permission === page)

  return (
    <div className="absolute inset-0 flex flex-col gap-4 bg-black p-gutter pt-12 text-input text-ink">
      <h1 className="text-empty">{guide?.title ?? 'App info'}</h1>
      {guide && <PermissionToggle {...guide} title="Allow for Cuepin" />}
      <Action label="Back to Cuepin" onClick={phone.returnToApp} />
      <p className="text-meta text-quiet">This screen stands in for Android’s settings.</p>
    </div>
  )
}

export function PermissionToggle({ permission, title }: PermissionGuide): ReactNode {
  const { capture } = useServices()
  const isGranted = useStore(store, (state) => state.permissions[permission])

  function change(isOn: boolean): void {
    setPermissions({ [permission]: isOn })
    capture.refresh()
  }

  return <Toggle label={title} isOn={isGranted} onChange={change} />
}
