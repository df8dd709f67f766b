import { SAFE_NOTE_LINK } from '@cuepin/core'
import { TaskItem, TaskList } from '@tiptap/extension-list'
import StarterKit from '@tiptap/starter-kit'

/** Exactly the nodes and marks of core's note schema, so that no note changes by being opened. */
export const noteExtensions = [
  StarterKit.configure({
    codeBlock: false,
    horizontalRule: false,
    trailingNode: false,
    link: { isAllowedUri: (address) => SAFE_NOTE_LINK.test(address) }
  }),
  TaskList,
  TaskItem.configure({ nested: true })
]
