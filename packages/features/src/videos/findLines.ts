import {
  asRunningText,
  createPacer,
  searchableText,
  searchWords,
  wordPattern,
  type TranscriptLine
} from '@cuepin/core'

/** Folding case and accents is most of a search's cost, so it is done once for each line. */
const foldedTexts = new WeakMap<TranscriptLine, string>()

function foldedText(line: TranscriptLine): string {
  const folded = foldedTexts.get(line) ?? searchableText(line.text)
  foldedTexts.set(line, folded)
  return folded
}

/** The indexes of the lines where a search's words are. They may run on into the next line. */
export async function findLines(lines: TranscriptLine[], search: string): Promise<number[]> {
  const patterns = searchWords(search).map(wordPattern)
  if (patterns.length === 0) return []
  const holdsAll = (text: string): boolean => patterns.every((pattern) => pattern.test(text))

  const pace = createPacer()
  const found: number[] = []
  let previous = ''
  for (const [index, line] of lines.entries()) {
    const text = foldedText(line)
    if (holdsAll(text)) {
      found.push(index)
    } else if (!holdsAll(previous) && holdsAll(asRunningText([previous, text]))) {
      // The words begin in the previous line and end in this one.
      found.push(index - 1)
    }
    previous = text
    await pace()
  }
  return found
}
