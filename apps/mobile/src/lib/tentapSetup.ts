import type { BridgeState, EditorBridge } from '@10play/tentap-editor'
import { PASTED_TABLE_RULES, type NoteDocument, type NoteNode } from '@cuepin/core'
import type { TagSuggestion } from '@cuepin/features'
import { NOTE_FORMATS, NOTE_HEADING_LEVEL, type NoteFormat } from '@cuepin/features/editor'
import { colors, fontSizes, radii, spacing } from '@cuepin/theme'
import type { NoteCommand } from './noteEditorProtocol'

const FORMAT_NAMES = NOTE_FORMATS.map(({ name }) => name)

/** tentap's bridges for all that a note can hold. With no others, it drops pasted colours and images. */
export const NOTE_BRIDGE_NAMES = [...FORMAT_NAMES, 'listItem', 'hardBreak', 'link', 'undoRedo']

export const TENTAP_COMMANDS: Record<NoteCommand, (editor: EditorBridge) => void> = {
  bold: (editor) => editor.toggleBold(),
  italic: (editor) => editor.toggleItalic(),
  underline: (editor) => editor.toggleUnderline(),
  strike: (editor) => editor.toggleStrike(),
  code: (editor) => editor.toggleCode(),
  heading: (editor) => editor.toggleHeading(NOTE_HEADING_LEVEL),
  blockquote: (editor) => editor.toggleBlockquote(),
  bulletList: (editor) => editor.toggleBulletList(),
  orderedList: (editor) => editor.toggleOrderedList(),
  taskList: (editor) => editor.toggleTaskList(),
  undo: (editor) => editor.undo(),
  redo: (editor) => editor.redo()
}

export function activeFormats(state: BridgeState): NoteFormat[] {
  const isActive: Record<NoteFormat, boolean> = {
    bold: state.isBoldActive,
    italic: state.isItalicActive,
    underline: state.isUnderlineActive,
    strike: state.isStrikeActive,
    code: state.isCodeActive,
    heading: state.headingLevel !== undefined,
    blockquote: state.isBlockquoteActive,
    bulletList: state.isBulletListActive,
    orderedList: state.isOrderedListActive,
    taskList: state.isTaskListActive
  }
  return FORMAT_NAMES.filter((name) => isActive[name])
}

/**
 * Does what `tablesAsLines` does, inside tentap's page, once its editor is ready. tentap takes
 * options only as JSON, and Hermes cannot turn a function into text, so this is written as text.
 */
export const PASTE_SCRIPT = `
  document.querySelector('.ProseMirror').editor.view.setProps({
    transformPastedHTML: (pasted) => ${JSON.stringify(PASTED_TABLE_RULES)}.reduce(
      (html, [pattern, replacement]) => html.replace(new RegExp(pattern, 'gi'), replacement),
      pasted
    )
  })`

/** The text before one of ProseMirror's positions, which also count the start and end of each block. */
export function textBefore({ content }: NoteDocument, position: number): string {
  return content.map(paddedText).join('').slice(0, position)
}

/** A node's text, with a line break for each position that holds no character. */
function paddedText({ type, text = '', content = [] }: NoteNode): string {
  if (type === 'text') return text
  return type === 'hardBreak' ? '\n' : `\n${content.map(paddedText).join('')}\n`
}

/** tentap has no bridge that inserts text, so this asks its page's editor. */
export function suggestionScript({ replacedLength, text }: TagSuggestion): string {
  return `{
    const { view } = document.querySelector('.ProseMirror').editor
    const { from } = view.state.selection
    view.dispatch(view.state.tr.insertText(${JSON.stringify(text)}, from - ${replacedLength}, from))
  }`
}

// `#root` makes these rules more specific than tentap's own, which are for a white page.
export const NOTE_CSS = `
  html { color-scheme: dark; background: ${colors.page} }
  #root .ProseMirror {
    box-sizing: border-box;
    padding: 8px ${spacing.gutter}px;
    color: ${colors.ink};
    caret-color: ${colors.accent};
    font: ${fontSizes.input}px/1.5 system-ui, sans-serif;
  }
  #root :is(p, h1, h2, h3, h4, h5, h6) { margin: 0 0 6px; unicode-bidi: plaintext }
  #root :is(h1, h2) { font-size: ${fontSizes.header}px }
  #root :is(h3, h4, h5, h6) { font-size: ${fontSizes.section}px }
  #root :is(ul, ol) { margin: 0; padding-left: 28px }
  #root ul[data-type=taskList] { padding-left: 0 }
  #root ::marker { color: ${colors.quiet} }
  #root input { width: 20px; height: 20px; margin: 2px 0 0; accent-color: ${colors.accent} }
  #root blockquote { margin: 0; padding-left: 12px; border-left: 2px solid ${colors.accent} }
  #root code { border-radius: ${radii.sm}px; background: ${colors.raised}; color: inherit }
  #root a { color: ${colors.accentSoft} }
  #root .is-editor-empty:first-child::before { color: ${colors.quiet} }
`
