import {
  CoreBridge,
  PlaceholderBridge,
  RichText,
  TenTapStartKit,
  useBridgeState,
  useEditorBridge
} from '@10play/tentap-editor'
import type { NoteDocument } from '@cuepin/core'
import { NOTE_PLACEHOLDER } from '@cuepin/features/editor'
import { colors } from '@cuepin/theme'
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react'
import type { NoteEditorProps } from '@/lib/noteEditorProtocol'
import {
  activeFormats,
  NOTE_BRIDGE_NAMES,
  NOTE_CSS,
  PASTE_SCRIPT,
  suggestionScript,
  TENTAP_COMMANDS,
  textBefore
} from '@/lib/tentapSetup'

const BRIDGES = [
  CoreBridge.configureCSS(NOTE_CSS),
  PlaceholderBridge.configureExtension({ placeholder: NOTE_PLACEHOLDER }),
  ...TenTapStartKit.filter(({ name }) => NOTE_BRIDGE_NAMES.includes(name))
]

/** TipTap in a WebView. */
export function TentapEditor({
  ref,
  initialDocument,
  onChange,
  onFormatsChange,
  onCaretMove,
  onCrash
}: NoteEditorProps): ReactNode {
  const [shownDocument, setShownDocument] = useState(initialDocument)

  function report(json: object): void {
    setShownDocument(json as NoteDocument)
    onChange(json)
  }

  const editor = useEditorBridge({
    bridgeExtensions: BRIDGES,
    initialContent: initialDocument,
    autofocus: true,
    // Fetched at each change and never at Save, as `getJSON` does not settle once the page is gone.
    onChange: () => void editor.getJSON().then(report)
  })
  const state = useBridgeState(editor)
  // Whatever its type says, the state is empty until the page has loaded.
  const beforeCaret = textBefore(shownDocument, state.selection?.from ?? 0)

  const setUpPasting = useEffectEvent(() => editor.injectJS(PASTE_SCRIPT))
  useEffect(() => {
    if (state.isReady) setUpPasting()
  }, [state.isReady])
  useEffect(() => onFormatsChange(activeFormats(state)), [state, onFormatsChange])
  useEffect(() => onCaretMove(beforeCaret), [beforeCaret, onCaretMove])
  useImperativeHandle(ref, () => ({
    run: (command) => TENTAP_COMMANDS[command](editor),
    takeSuggestion: (suggestion) => editor.injectJS(suggestionScript(suggestion))
  }))

  return (
    <RichText
      editor={editor}
      style={{ backgroundColor: colors.page }}
      accessibilityLabel="Note"
      onRenderProcessGone={onCrash}
    />
  )
}
