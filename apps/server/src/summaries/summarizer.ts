/** Writes summaries. Every failure is a `ServiceError`. */
export interface Summarizer {
  /** Shown beside each summary. */
  model: string
  /** Plain text, in the language of the words, however many there are. */
  summarize: (spokenWords: string, signal: AbortSignal) => Promise<string>
}
