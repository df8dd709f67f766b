import type { Permissions } from '@cuepin/android-capture'
import { createStandInPhone } from '@cuepin/dev/phone/standInPhone'

export const phone = createStandInPhone()

const { store, setPermissions } = phone.captureDevice

// As on a phone, what was granted stays granted when the app starts again.
setPermissions(JSON.parse(localStorage.getItem('permissions') ?? '{}') as Partial<Permissions>)
store.subscribe(({ permissions }) =>
  localStorage.setItem('permissions', JSON.stringify(permissions))
)

const measure = (): void => store.setState({ screen: { width: innerWidth, height: innerHeight } })
measure()
addEventListener('resize', measure)

phone.onVisibilityChange((isVisible) => {
  if (isVisible) store.setState({ settingsPage: null })
})
