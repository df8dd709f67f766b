/** Writes summaries. Every failure is a `ServiceError`. */
export interface Summarizer {
  /** Shown beside each summary. */
  model: string
  /** The most text that one call takes, in UTF-8 bytes, which follow tokens better than letters. */
  inputBytes: number
  /** Makes one call to the model, and gives plain text in the language of the passage. */
  summarize: (passage: string, signal: AbortSignal) => Promise<string>
}
