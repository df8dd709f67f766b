import { NOTE_NODES, noteMarkSchema } from '@cuepin/core'
import { getSchema } from '@tiptap/react'
import { expect, test } from 'vitest'
import { noteExtensions } from './noteExtensions'

const { nodes, marks } = getSchema(noteExtensions)

test('the editor holds exactly the nodes that a note may have', () => {
  expect(new Set(Object.keys(nodes))).toEqual(new Set(['doc', ...NOTE_NODES]))
})

test('the editor holds exactly the marks that a note may have', () => {
  const allowed = noteMarkSchema.options.flatMap(
    ({ shape: { type } }) => type.options ?? type.value
  )
  expect(new Set(Object.keys(marks))).toEqual(new Set(allowed))
})
