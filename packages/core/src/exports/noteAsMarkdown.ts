import { isEqual } from 'es-toolkit'
import type { BlockContent, Heading, PhrasingContent } from 'mdast'
import { noteDocument } from '../notes/note.ts'
import type { NoteMark, NoteNode } from '../notes/noteDocument.ts'

// The export's own headings take the first three levels.
const HEADING_DEPTHS: Heading['depth'][] = [4, 5]

export function noteAsMarkdown(note: string): BlockContent[] {
  return noteDocument(note).content.flatMap(asBlocks)
}

function asBlocks({ type, attrs, content = [] }: NoteNode): BlockContent[] {
  if (content.length === 0) return []
  switch (type) {
    case 'heading':
      return [
        { type, depth: HEADING_DEPTHS[(attrs?.level ?? 1) - 1] ?? 6, children: asPhrases(content) }
      ]
    case 'blockquote':
      return [{ type, children: content.flatMap(asBlocks) }]
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return [
        {
          type: 'list',
          ordered: type === 'orderedList',
          start: attrs?.start,
          spread: false,
          children: content.map((item) => ({
            type: 'listItem',
            checked: item.attrs?.checked,
            spread: false,
            children: (item.content ?? []).flatMap(asBlocks)
          }))
        }
      ]
    default:
      return [{ type: 'paragraph', children: asPhrases(content) }]
  }
}

/** A note lists the marks on each piece of text, while Markdown nests pieces inside their marks. */
function asPhrases(nodes: NoteNode[]): PhrasingContent[] {
  const runs: { mark: NoteMark | undefined; nodes: NoteNode[] }[] = []
  for (const node of nodes) {
    const run = runs.at(-1)
    if (run?.mark && node.marks?.some((mark) => isEqual(mark, run.mark))) run.nodes.push(node)
    else runs.push({ mark: node.marks?.find(({ type }) => type !== 'code'), nodes: [node] })
  }

  return runs.flatMap(({ mark, nodes }) =>
    mark ? wrap(mark, asPhrases(nodes.map((node) => withoutMark(node, mark)))) : nodes.map(asLeaf)
  )
}

function withoutMark(node: NoteNode, mark: NoteMark): NoteNode {
  return { ...node, marks: node.marks?.filter((other) => !isEqual(other, mark)) }
}

function wrap(mark: NoteMark, children: PhrasingContent[]): PhrasingContent[] {
  switch (mark.type) {
    case 'link':
      return [{ type: 'link', url: mark.attrs.href, children }]
    case 'bold':
      return [{ type: 'strong', children }]
    case 'italic':
      return [{ type: 'emphasis', children }]
    case 'strike':
      return [{ type: 'delete', children }]
    default:
      // Markdown has no underline of its own.
      return [{ type: 'html', value: '<u>' }, ...children, { type: 'html', value: '</u>' }]
  }
}

function asLeaf({ type, text = '', marks = [] }: NoteNode): PhrasingContent {
  if (type === 'hardBreak') return { type: 'break' }
  return { type: marks.some((mark) => mark.type === 'code') ? 'inlineCode' : 'text', value: text }
}
