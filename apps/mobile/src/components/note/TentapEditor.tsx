import {
  CoreBridge,
  PlaceholderBridge,
  RichText,
  TenTapStartKit,
  useBridgeState,
  useEditorBridge
} from '@10play/tentap-editor'
import { NOTE_PLACEHOLDER } from '@cuepin/hooks/editor'
import { colors } from '@cuepin/theme'
import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react'
import type { NoteEditorProps } from './noteEditorProtocol'
import {
  activeFormats,
  NOTE_BRIDGE_NAMES,
  NOTE_CSS,
  PASTE_SCRIPT,
  TENTAP_COMMANDS
} from './tentapSetup'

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
  onCrash
}: NoteEditorProps): ReactNode {
  const editor = useEditorBridge({
    bridgeExtensions: BRIDGES,
    initialContent: initialDocument,
    autofocus: true,
    // Fetched at each change and never at Save, as `getJSON` does not settle once the page is gone.
    onChange: () => void editor.getJSON().then(onChange)
  })
  const state = useBridgeState(editor)

  const setUpPasting = useEffectEvent(() => editor.injectJS(PASTE_SCRIPT))
  useEffect(() => {
    if (state.isReady) setUpPasting()
  }, [state.isReady])
  useEffect(() => onFormatsChange(activeFormats(state)), [state, onFormatsChange])
  useImperativeHandle(ref, () => ({ run: (command) => TENTAP_COMMANDS[command](editor) }))

  return (
    <RichText
      editor={editor}
      style={{ backgroundColor: colors.page }}
      accessibilityLabel="Note"
      onRenderProcessGone={onCrash}
    />
  )
}
