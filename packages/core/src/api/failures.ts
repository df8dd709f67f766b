import { ApiError } from '../errors.ts'

const FAILURES = {
  'no-captions': 'This video has no captions.',
  'no-speech': 'The transcript has no words for this part of the video.',
  'no-words': 'This clip has no spoken words yet.',
  'too-long': 'This clip has too many spoken words. Trim it, or split it in two.',
  'transcript-too-long': 'This video’s captions are longer than a transcript may be.',
  'no-title': 'This video has no title or channel to search for.',
  'video-unavailable': 'This video is private, restricted or no longer on YouTube.',
  'youtube-blocked': 'YouTube is turning Cuepin away for now.',
  'youtube-failed': 'YouTube gave no usable answer.',
  'youtube-limit': 'You have used up this hour’s look-ups on YouTube.',
  'youtube-no-tab': 'Cuepin asks YouTube through an open YouTube tab.',
  'youtube-off': 'YouTube access is not set up on this server.',
  'model-unreachable': 'The server cannot reach its AI model.',
  'model-busy': 'The AI model is busy. Try again in a moment.',
  'model-failed': 'The AI model gave no usable answer.',
  'model-limit': 'This server has used up today’s summaries. Try again after midnight UTC.',
  'model-off': 'Summaries are not set up on this server.',
  'timed-out': 'The summary was not finished in time.'
}

/** Why there is no summary, no spoken words or no search result. */
export type FailureCode = keyof typeof FAILURES

/** Takes any code, since a newer server may know failures that this app does not. */
export function describeFailure(code: string | null): string {
  return isFailureCode(code) ? FAILURES[code] : 'Something went wrong on the server.'
}

function isFailureCode(code: string | null): code is FailureCode {
  return code !== null && Object.hasOwn(FAILURES, code)
}

const STATUSES: Partial<Record<FailureCode, number>> = { 'no-words': 409, 'youtube-limit': 429 }

/** YouTube or the model did not give what was asked of it. */
export class ServiceError extends ApiError {
  override name = 'ServiceError'
  override readonly code: FailureCode
  /** For the operator. It holds no user content, so it can be logged. */
  readonly detail: string | undefined

  constructor(code: FailureCode, detail?: string, cause?: unknown) {
    super(STATUSES[code] ?? 503, code, describeFailure(code))
    this.code = code
    this.detail = detail
    this.cause = cause
  }
}
