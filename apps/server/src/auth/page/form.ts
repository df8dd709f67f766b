import { urlencoded, type Request } from 'express'
import { z } from 'zod'
import { parseEmailAddress } from '../emailAddress.ts'

/** A field that is missing or repeated counts as empty. */
const field = z.string().catch('')
const formSchema = z.object({ email: field, code: field })

export type Form = z.infer<typeof formSchema>

/** Room for the longest address, and little more, since anybody can post here. */
export const readForm = urlencoded({ limit: 2048 })

export const formOf = (request: Request): Form => formSchema.parse(request.body ?? {})
export const emailOf = (request: Request): string => parseEmailAddress(formOf(request).email)
export const attemptIdOf = (request: Request): string => field.parse(request.query.attempt)
