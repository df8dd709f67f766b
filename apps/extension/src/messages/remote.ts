import { ApiError, InputError } from '@cuepin/core'
import { dropRightWhile, isUndefined } from 'es-toolkit'
import { get } from 'es-toolkit/compat'

/** `library.clips.get(id)` is `{ path: ['library', 'clips', 'get'], args: [id] }`. */
export interface RemoteCall {
  path: string[]
  args: unknown[]
}

/** Loosely typed here. Callers see the types of the interface that it is assigned to. */
type RemoteMethod = <Result>(...args: unknown[]) => Promise<Result>

/** Makes functions that run the background's methods, which must take and give JSON. */
interface RemoteCaller {
  /** The one method at a path, such as 'library.close'. */
  method: (path: string) => RemoteMethod
  /** An object with the named methods of the one at a path, such as 'library.clips'. */
  methods: <Name extends string>(path: string, names: Name[]) => Record<NoInfer<Name>, RemoteMethod>
}

export function createRemoteCaller(send: (call: RemoteCall) => Promise<unknown>): RemoteCaller {
  function method(path: string): RemoteMethod {
    return async <Result>(...args: unknown[]) => {
      // JSON would turn an argument that was left out into null.
      const call = { path: path.split('.'), args: dropRightWhile(args, isUndefined) }
      return (await send(call).catch(throwWithItsClass)) as Result
    }
  }

  function methods<Name extends string>(path: string, names: Name[]): Record<Name, RemoteMethod> {
    const object = {} as Record<Name, RemoteMethod>
    for (const name of names) object[name] = method(`${path}.${name}`)
    return object
  }

  return { method, methods }
}

/** Runs a page's call in the background. */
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
