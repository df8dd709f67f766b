import { readListFile, readLongClipList, type ClipList } from '@cuepin/core'
import { useEffect, useEffectEvent, useState } from 'react'
import { useDraft } from '../drafts/useDraft.ts'
import type { PickedFile, PlatformActions } from '../platformActions.ts'
import { useLongWork, type Progress } from '../useLongWork.ts'

const FILE_KINDS = ['.txt', '.md', '.csv', '.tsv', '.json']
/** A longer list is read but not put in the text field, where it would make typing slow. */
const LONGEST_IN_FIELD = 30_000

type ListSource = string | PickedFile

let handedOver: ListSource | undefined

/** Keeps a list for the Import screen that opens next, as it is too large to go in a route. */
export function handOverList(source: ListSource): void {
  handedOver = source
}

function takeHandedOverList(): ListSource | undefined {
  const source = handedOver
  handedOver = undefined
  return source
}

export interface ImportForm {
  /** What the list's field holds. */
  text: string
  type: (text: string) => void
  read: (source: ListSource) => void
  chooseFile: () => void
  progress: Progress | null
  problem: string | null
  /** Set once a list has been read, which is when its preview takes the screen. */
  list: ClipList | undefined
  /** Goes back from the preview to the field. */
  closePreview: () => void
  /** Call it once the list is imported. It discards the draft that the list was read from. */
  finish: () => void
}

/** The first step of an import, from text or a file to a list of clips. */
export function useImport({ pickFile, showError }: PlatformActions): ImportForm {
  // A pasted list stays in the field, so that it can be corrected. It becomes a draft once edited.
  const [pasted, setPasted] = useState('')
  const draft = useDraft('clipList', '', { text: pasted })
  const { text } = draft.values

  const reading = useLongWork(async (source: ListSource, reporter) => {
    const onProgress = reporter.trackStep('Reading the list…')
    if (typeof source !== 'string') {
      return readLongClipList(await readListFile(source), source.name, onProgress)
    }
    if (source.length <= LONGEST_IN_FIELD) setPasted(source)
    return readLongClipList(source, '', onProgress)
  })

  /** A new list takes the place of one that is still being read. */
  function read(source: ListSource): void {
    reading.reset()
    reading.start(source)
  }

  const readHandedOver = useEffectEvent(() => {
    const source = takeHandedOverList()
    if (source) read(source)
  })
  useEffect(() => readHandedOver(), [])

  return {
    text,
    type: (typed) => draft.change({ text: typed }),
    read,
    chooseFile: () => void pickFile(FILE_KINDS).then((file) => file && read(file), showError),
    progress: reading.progress,
    problem: reading.problem,
    list: reading.result,
    closePreview: reading.reset,
    finish: () => {
      if (reading.input === text) draft.discard()
    }
  }
}
