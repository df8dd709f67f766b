import { isEqual, sortBy } from 'es-toolkit'
import { z } from 'zod'
import { storableText } from '../text/characters.ts'
import { noteText } from './note.ts'
import { NOTE_NODES, noteAttributesSchema, noteMarkSchema, type NoteNode } from './noteDocument.ts'

const editorNodeSchema = z.object({
  type: z.string(),
  attrs: z.unknown().optional(),
  content: z.array(z.unknown()).default([]),
  marks: z.array(z.unknown()).default([]),
  text: z.string().overwrite(storableText).optional()
})

/**
 * The note for what an editor holds. Pasting can bring in colours, pictures and other kinds of
 * link: those are left out and their words stay. The same document always gives the same string,
 * whichever editor wrote it.
 */
export function noteFromEditor(json: unknown): string {
  const content = editorNodeSchema.parse(json).content.flatMap(keepKnown)
  const note = JSON.stringify({ type: 'doc', content })
  return noteText(note).trim() ? note : ''
}

function keepKnown(json: unknown): NoteNode[] {
  const node = editorNodeSchema.parse(json)
  const type = NOTE_NODES.find((known) => known === node.type)
  const content = joinLikeText(node.content.flatMap(keepKnown))
  if (!type) return content.some(isInline) ? [{ type: 'paragraph', content }] : content
  if (type === 'text' && !node.text) return []

  const attrs = noteAttributesSchema.safeParse(node.attrs).data ?? {}
  const marks = node.marks.flatMap((mark) => noteMarkSchema.safeParse(mark).data ?? [])
  return [
    {
      type,
      attrs: Object.keys(attrs).length > 0 ? attrs : undefined,
      content: content.length > 0 ? content : undefined,
      marks: marks.length > 0 ? sortBy(marks, ['type']) : undefined,
      text: node.text
    }
  ]
}

/** Editors join neighbours that have the same marks, and so must we once a mark is left out. */
function joinLikeText(nodes: NoteNode[]): NoteNode[] {
  const joined: NoteNode[] = []
  for (const node of nodes) {
    const last = joined.at(-1)
    if (last?.text && node.text && isEqual(last.marks, node.marks)) last.text += node.text
    else joined.push(node)
  }
  return joined
}

function isInline({ type }: NoteNode): boolean {
  return type === 'text' || type === 'hardBreak'
}

/**
 * A note holds no tables, and an editor would run a pasted table's cells together. These patterns
 * and their replacements, applied in order to pasted HTML, give each row a line with bars between
 * its cells. They are text, because the phone has to hand them to the page that holds its editor.
 */
export const PASTED_TABLE_RULES: [pattern: string, replacement: string][] = [
  // A cell that ends with a paragraph or a list has a line of its own, and needs no bar.
  [String.raw`(</(?:p|div|ul|ol|h\d)>)\s*</t[dh]>`, '$1'],
  [String.raw`</t[dh]>\s*(?=<t[dh][\s>])`, ' | '],
  [String.raw`<(/?)(?:table|caption|tr)(?=[\s>])`, '<$1div']
]

export function tablesAsLines(pastedHtml: string): string {
  let html = pastedHtml
  for (const [pattern, replacement] of PASTED_TABLE_RULES) {
    html = html.replace(new RegExp(pattern, 'gi'), replacement)
  }
  return html
}
