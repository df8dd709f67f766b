import { ApiError, describeFailure, type FailureCode } from '@cuepin/core'

/** YouTube or the model did not give what was asked of it. */
export class ServiceError extends ApiError {
  override name = 'ServiceError'
  declare readonly code: FailureCode
  /** For the operator. It holds no user content, so it can be logged. */
  readonly detail: string | undefined

  constructor(code: FailureCode, detail?: string, cause?: unknown) {
    super(code === 'youtube-limit' ? 429 : 503, code, describeFailure(code))
    this.detail = detail
    this.cause = cause
  }
}
