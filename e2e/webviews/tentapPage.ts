import { noteDocument } from '@cuepin/core'
import { NOTE_PLACEHOLDER } from '@cuepin/features/editor'
import {
  activeFormats,
  NOTE_BRIDGE_NAMES,
  NOTE_CSS,
  PASTE_SCRIPT,
  suggestionScript,
  TENTAP_COMMANDS,
  textBefore
} from '@cuepin/mobile/lib/tentapSetup'
import { createRequire } from 'node:module'
import { postedMessages, showInWebView } from './webView.ts'

// tentap's entry point needs React Native, so its page and bridges are loaded one by one.
const tentap = createRequire(createRequire(import.meta.url).resolve('@10play/tentap-editor'))
const { editorHtml } = tentap('./simpleWebEditor/build/editorHtml')
const BRIDGE_FILES = [
  'blockquote',
  'bold',
  'br',
  'bulletList',
  'code',
  'heading',
  'history',
  'italic',
  'link',
  'listItem',
  'orderedList',
  'placeholder',
  'strike',
  'tasklist',
  'underline'
]
const bridges = BRIDGE_FILES.flatMap((file) => Object.values(tentap(`./bridges/${file}`))).filter(
  (exported) => exported.extendEditorInstance
)

/** Opens tentap's own page with Cuepin's bridges and styles, as `TentapEditor` does on a phone. */
export async function openNoteEditor(page, note = '') {
  const configs = {
    doc: {},
    placeholder: { optionsConfig: { placeholder: NOTE_PLACEHOLDER } },
    ...Object.fromEntries(NOTE_BRIDGE_NAMES.map((name) => [name, {}]))
  }
  await page.addInitScript((settings) => Object.assign(window, settings), {
    bridgeExtensionConfigMap: JSON.stringify(configs),
    whiteListBridgeExtensions: Object.keys(configs),
    initialContent: noteDocument(note),
    editable: true,
    disableColorHighlight: true,
    contentInjected: true
  })
  await showInWebView(page, editorHtml)
  await page.addStyleTag({
    content: [NOTE_CSS, ...bridges.map(({ extendCSS }) => extendCSS)].join('')
  })

  const surface = page.locator('.ProseMirror')
  await surface.waitFor()
  await page.evaluate(PASTE_SCRIPT)
  await surface.click()

  const send = (payload) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify({ type: 'action', payload })
    )
  const latest = async (type) =>
    (await postedMessages(page)).findLast((message) => message.type === type)?.payload

  const json = async () => {
    await send({ type: 'get-json', payload: { messageId: 'test' } })
    return (await latest('send-json-back')).content
  }

  return {
    surface,
    run: (command) => {
      const editor = Object.assign(
        {},
        ...bridges.map((bridge) => bridge.extendEditorInstance(send))
      )
      return TENTAP_COMMANDS[command](editor)
    },
    formats: async () => activeFormats((await latest('stateUpdate')) ?? {}),
    json,
    beforeCaret: async () => textBefore(await json(), (await latest('stateUpdate')).selection.from),
    takeSuggestion: (suggestion) => page.evaluate(suggestionScript(suggestion))
  }
}
