import { fill, press } from '@test/controls'
import { openEditor } from '@test/editor'
import { toPage } from '@test/webView'
import { fireEvent, screen } from '@testing-library/react-native'
import { commandScript } from '@/lib/playerProtocol'
import { YouTubePlayer } from './YouTubePlayer'

jest.mock('react-native-webview', () => jest.requireActual('@test/webView'))

const fromPage = (data) =>
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } })

beforeEach(() => openEditor({}, { Player: YouTubePlayer }))

test('cues the clip once the page is ready', async () => {
  await fromPage('{"type":"ready"}')
  expect(toPage.injectJavaScript).toHaveBeenLastCalledWith(
    commandScript({ type: 'cue', videoId: 'Sample00001', atMs: 60_000 })
  )
})

test('tells the page to stop at the end that is typed, before it is saved', async () => {
  await fromPage('{"type":"ready"}')
  await fill('End', '1:20')
  await press('Play clip')
  expect(toPage.injectJavaScript).toHaveBeenLastCalledWith(
    commandScript({ type: 'playClip', videoId: 'Sample00001', startMs: 60_000, endMs: 80_000 })
  )
})

test("ignores a message that is none of the page's events", async () => {
  await fromPage('an advert says hello')
  await fromPage('{"type":"refused"}')
  expect(screen.getByLabelText('Loading the player')).toBeVisible()
})

test("offers to try again when Android ends the page's process", async () => {
  await fireEvent(screen.getByTestId('web-view'), 'renderProcessGone')
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible()
})
