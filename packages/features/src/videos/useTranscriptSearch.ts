import type { TranscriptLine } from '@cuepin/core'
import { useEffect, useState } from 'react'
import { findLines } from './findLines.ts'

export interface TranscriptSearch {
  text: string
  type: (text: string) => void
  /** The index of the line that holds the present match. */
  foundIndex: number | undefined
  /** "2 of 14", "None", or blank when there is no search. */
  label: string
  /** Goes to the next match or the one before, and round at the ends. */
  step: (by: 1 | -1) => void
}

export function useTranscriptSearch(lines: TranscriptLine[]): TranscriptSearch {
  const [text, setText] = useState('')
  const [result, setResult] = useState({ searched: '', found: [] as number[], current: 0 })
  const { searched, found, current } = result

  useEffect(() => {
    let isLatest = true
    void findLines(lines, text).then((indexes) => {
      if (isLatest) setResult({ searched: text.trim(), found: indexes, current: 0 })
    })
    return () => {
      isLatest = false
    }
  }, [lines, text])

  const count = found.length > 0 ? `${current + 1} of ${found.length}` : 'None'
  return {
    text,
    type: setText,
    foundIndex: found[current],
    label: searched ? count : '',
    step: (by) => {
      if (found.length === 0) return
      setResult({ ...result, current: (current + by + found.length) % found.length })
    }
  }
}
