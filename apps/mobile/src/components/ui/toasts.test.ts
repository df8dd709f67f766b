import { spacing } from '@cuepin/theme'
import { press } from '@test/controls'
import { openEditor } from '@test/editor'
import { openApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'
import { FLOATING_BUTTON_SPACE } from './FloatingButton'
import { showToast } from './toasts'

const toast = () => screen.getByTestId('toast-container')

test('a toast over a tab is above the tab bar and the floating button', async () => {
  await openApp()
  await act(() => showToast('Copied'))
  expect(toast()).toHaveStyle({ bottom: spacing.tab + FLOATING_BUTTON_SPACE })
})

test('a toast over another screen leaves no room for a tab bar', async () => {
  await openEditor()
  await act(() => showToast('Copied'))
  expect(toast()).toHaveStyle({ bottom: FLOATING_BUTTON_SPACE })
})

test('a toast moves to the top when a sheet opens', async () => {
  await openEditor()
  await act(() => showToast('Copied'))
  await press('Clip options')
  expect(toast()).toHaveStyle({ top: spacing.card })
})
