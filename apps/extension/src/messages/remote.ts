import { ApiError, InputError } from '@cuepin/core'
import { dropRightWhile, isUndefined } from 'es-toolkit'
import { get } from 'es-toolkit/compat'

/** `library.clips.get(id)` is `{ path: ['library', 'clips', 'get'], args: [id] }`. */
export interface RemoteCall {
  path: string[]
  args: unknown[]
}

type Send = (call: RemoteCall) => Promise<unknown>

/**
 * Stands for the object at `path` in another process. Its async methods work as usual, provided
 * that they take and give JSON. Any other member has to be in `local`.
 */
export function remoteObject<Shape extends object>(
  send: Send,
  path: string[],
  local: Partial<Shape> = {}
): Shape {
  // JSON would turn an argument that was left out into null.
  const call = (...args: unknown[]): Promise<unknown> =>
    send({ path, args: dropRightWhile(args, isUndefined) }).catch(throwWithItsClass)

  return new Proxy(call as Shape, {
    get: (_, key): unknown => {
      if (key in local) return local[key as keyof Shape]
      // With a `then`, `await` would take the object for a promise.
      return typeof key === 'string' && key !== 'then'
        ? remoteObject(send, [...path, key])
        : undefined
    }
  })
}

export function answerCall(objects: object, { path, args }: RemoteCall): unknown {
  const method = get(objects, path) as (...args: unknown[]) => unknown
  return method(...args)
}

/** A message keeps an error's fields but not its class, which `describeError` goes by. */
export function throwWithItsClass(error: ApiError): never {
  if (error.name === 'InputError') throw new InputError(error.code, error.message)
  if (error.name === 'ApiError' || error.name === 'ServiceError') {
    throw new ApiError(error.status, error.code, error.message)
  }
  throw error
}
