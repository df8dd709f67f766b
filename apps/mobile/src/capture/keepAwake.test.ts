import { createCaptureStandIn } from '@cuepin/dev/phone/captureDevice'
import { createKeepAwake, MAX_BACKGROUND_MS } from './keepAwake'

function startService() {
  jest.useFakeTimers()
  const { android, store } = createCaptureStandIn(() => {})
  android.startService()
  return { keepAwake: createKeepAwake(android), isAwake: () => store.getState().isBusy }
}

test('React Native stays awake until the last of several holds is released', () => {
  const { keepAwake, isAwake } = startService()
  const release = keepAwake.hold()
  keepAwake.hold()
  release()
  expect(isAwake()).toBe(true)
})

test('work that fails lets React Native rest', async () => {
  const { keepAwake, isAwake } = startService()
  keepAwake.during(Promise.reject(new Error('No answer')))
  await jest.advanceTimersByTimeAsync(0)
  expect(isAwake()).toBe(false)
})

test('work that hangs keeps React Native awake for a limited time', () => {
  const { keepAwake, isAwake } = startService()
  keepAwake.during(new Promise(() => {}))
  jest.advanceTimersByTime(MAX_BACKGROUND_MS - 1)
  expect(isAwake()).toBe(true)
  jest.advanceTimersByTime(1)
  expect(isAwake()).toBe(false)
})
