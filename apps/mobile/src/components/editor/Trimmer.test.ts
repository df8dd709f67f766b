import { button, field, fill, press } from '@test/controls'
import { openEditor } from '@test/editor'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'

describe('typed times', () => {
  test('an end of 0:50 on a clip at 1:00–1:30 blocks Save, with the reason', async () => {
    await openEditor()
    await fill('End', '0:50')
    expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start')
    expect(field('End')).toHaveDisplayValue('0:50')
    expect(button('Save')).toBeDisabled()
  })

  test('show how they were read once the field is left', async () => {
    await openEditor()
    await fill('End', '2130')
    expect(field('End')).toHaveDisplayValue('35:30')
  })

  test('are saved exactly', async () => {
    const { save, saved } = await openEditor()
    await fill('End', '1:02:03.5')
    await save()
    expect(await saved()).toMatchObject({ startMs: 60_000, endMs: 3_723_500 })
  })
})

describe('steppers', () => {
  test('go down to a tenth of a second', async () => {
    await openEditor()
    await press('Step by 0.1 s')
    await press('Start 0.1 s later')
    expect(field('Start')).toHaveDisplayValue('1:00.1')
  })

  test('stop before the edges cross, and say so', async () => {
    await openEditor({ endMs: 63_000 })
    await press('Step by 5 s')
    await press('End 5 s earlier')
    expect(field('End')).toHaveDisplayValue('1:01')
    expect(screen.getByRole('alert')).toHaveTextContent('The end stays 1 s after the start')
  })

  test('do not throw the start back to an end that was mistyped', async () => {
    await openEditor()
    await fill('End', '0:05')
    await press('Start 1 s later')
    expect(field('Start')).toHaveDisplayValue('1:00')
  })

  test('show the moment that they land on', async () => {
    await openEditor()
    await press('End 1 s later')
    expect(screen.getByText('Paused at 1:31')).toBeVisible()
  })
})

describe('the trim track', () => {
  test('moves an edge 5 s for a 25 dp drag, even in a three-hour lecture', async () => {
    await openEditor({ durationMs: 10_800_000 })
    await fireEvent(screen.getByTestId('trim-track'), 'layout', {
      nativeEvent: { layout: { width: 300 } }
    })
    const drag = createGestureController('End handle')
    await act(() => {
      drag.begin()
      drag.activate()
      drag.update({ translationX: 25 })
      drag.end({ translationX: 25 })
    })
    expect(field('End')).toHaveDisplayValue('1:35')
  })

  test('can be adjusted with a screen reader', async () => {
    await openEditor()
    await fireEvent(screen.getByRole('slider', { name: 'Start handle' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' }
    })
    expect(field('Start')).toHaveDisplayValue('0:59')
  })
})

describe('the player', () => {
  test('opens cued to the clip', async () => {
    await openEditor()
    expect(await screen.findByText('Paused at 1:00')).toBeVisible()
  })

  test('plays from the start that is typed, before it is saved', async () => {
    await openEditor()
    await fill('Start', '1:28')
    await press('Play clip')
    expect(screen.getByText('Playing at 1:28')).toBeVisible()
  })

  test('gives its position to Set start here and Set end here, past the old end too', async () => {
    const { save, saved } = await openEditor({ endMs: 65_000 })
    await press('Forward 10 s')
    await press('Set start here')
    await press('Forward 10 s')
    await press('Set end here')
    await save()
    expect(await saved()).toMatchObject({ startMs: 70_000, endMs: 80_000 })
  })

  test('replaces the stored duration with its own', async () => {
    await openEditor({ durationMs: 95_000 })
    await press('Play clip')
    await fill('End', '50:00')
    expect(await screen.findByText('The video ends at 45:10')).toBeVisible()
  })

  test('offers YouTube for a video that may not be embedded', async () => {
    const { phone, user } = await openEditor({ youtubeVideoId: 'Refused0150' })
    await press('Play clip')
    expect(screen.getByText('This video plays only on YouTube')).toBeVisible()
    await user.press(screen.getAllByRole('button', { name: 'Open in YouTube' })[0])
    expect(phone.browser.openLink).toHaveBeenCalledWith('https://youtu.be/Refused0150?t=60')
  })

  test('loads by itself when the network returns', async () => {
    const { network } = await openEditor()
    await press('Back')
    await act(() => network.setOnline(false))
    await press(/Entropy/)
    expect(await screen.findByText('You are offline')).toBeVisible()
    await act(() => network.setOnline(true))
    expect(await screen.findByText('Paused at 1:00')).toBeVisible()
  })

  test('plays on in view while a note is written', async () => {
    await openEditor()
    await press('Play clip')
    await press('Edit note')
    expect(screen.getByText(/Playing at/)).toBeVisible()
  })
})
