import { urlencoded, type Request } from 'express'
import { z } from 'zod'
import { BODY_BYTES } from '../../http/route.ts'
import { parseEmailAddress } from '../emailAddress.ts'

/** A field that is missing or repeated counts as empty. */
const field = z.string().catch('')
const formSchema = z.object({ email: field, code: field })

export type Form = z.infer<typeof formSchema>

export const readForm = urlencoded({ limit: BODY_BYTES })

export const formOf = (request: Request): Form => formSchema.parse(request.body ?? {})
export const emailOf = (request: Request): string => parseEmailAddress(formOf(request).email)
export const attemptIdOf = (request: Request): string => field.parse(request.query.attempt)
