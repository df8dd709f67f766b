import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

export const button = (name) => screen.getByRole('button', { name })
export const field = (label) => screen.getByLabelText(label)
export const findButton = (name) => screen.findByRole('button', { name })
export const findField = (label) => screen.findByLabelText(label)

/** Presses a button as soon as it is there and enabled. */
export async function press(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

/** Replaces what a field holds. */
export async function fill(label, text) {
  await userEvent.paste(await findField(label), text)
}

/** A long list recycles its rows, so their order in the tree is not their order on screen. */
export function topOf(element) {
  return element ? (element.props.style?.top ?? topOf(element.parent)) : 0
}

/** Presses Android's Back button. */
export function pressBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'))
}

/** Waits for the app to offer a file, sends it to the share sheet, and gives that file. */
export async function sharedFile(files) {
  await press('Share the file')
  await waitFor(() => expect(files.share).toHaveBeenCalled())
  return files.share.mock.lastCall[0]
}

export const advanceTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
