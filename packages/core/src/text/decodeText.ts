import { InputError } from '../errors.ts'

/** The text of a file in UTF-8, or in the UTF-16 that Windows tools write. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(encodingOf(bytes), { fatal: true }).decode(bytes)
  } catch {
    // The older encodings cannot be told apart, and a guess would garble the words.
    throw new InputError(
      'not-utf-8',
      'That file is not UTF-8 text. If it is text, save it as UTF-8'
    )
  }
}

function encodingOf([first, second]: Uint8Array): string {
  if (first === 0xff && second === 0xfe) return 'utf-16le'
  return first === 0xfe && second === 0xff ? 'utf-16be' : 'utf-8'
}
