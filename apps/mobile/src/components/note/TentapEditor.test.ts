import { noteDocument, noteFromText } from '@cuepin/core'
import { button, press } from '@test/controls'
import { openEditor } from '@test/editor'
import { toPage } from '@test/webView'
import { fireEvent, screen } from '@testing-library/react-native'
import { NOTE_BRIDGE_NAMES, PASTE_SCRIPT } from '@/lib/tentapSetup'
import { TentapEditor } from './TentapEditor'

jest.mock('react-native-webview', () => jest.requireActual('@test/webView'))

const webView = () => screen.getByTestId('web-view')
const pageSettings = () => webView().props.injectedJavaScriptBeforeContentLoaded
const fromPage = (type, payload) =>
  fireEvent(webView(), 'message', { nativeEvent: { data: JSON.stringify({ type, payload }) } })

async function startWriting() {
  const editor = await openEditor({ note: 'First thought' }, { NoteEditor: TentapEditor })
  await press('Edit note')
  return editor
}

/** The page announces a change, is asked for its document, and answers. */
async function pageHolds(text) {
  await fromPage('content-update')
  const { messageId } = toPage.postMessage.mock.calls
    .map(([message]) => JSON.parse(message).payload)
    .findLast(({ type }) => type === 'get-json').payload
  await fromPage('send-json-back', { messageId, content: noteDocument(noteFromText(text)) })
}

test('asks the page for every bridge that a note needs', async () => {
  await startWriting()
  for (const name of NOTE_BRIDGE_NAMES) expect(pageSettings()).toContain(`'${name}'`)
})

test('sets up pasting once the page’s editor is ready', async () => {
  await startWriting()
  await fromPage('stateUpdate', { isReady: true })
  expect(toPage.injectJavaScript).toHaveBeenCalledWith(PASTE_SCRIPT)
})

test('has nothing to save when the page reports the note that it was given', async () => {
  await startWriting()
  await pageHolds('First thought')
  expect(button('Save')).toBeDisabled()
})

test('saves the last change without waiting for the page', async () => {
  const { save, saved } = await startWriting()
  await pageHolds('Second thought')
  await save()
  expect((await saved()).note).toBe(noteFromText('Second thought'))
})

test("starts again with the typing when Android ends the page's process", async () => {
  await startWriting()
  await pageHolds('Second thought')
  await fireEvent(webView(), 'renderProcessGone')
  expect(pageSettings()).toContain('Second thought')
})
