import { InputError, withoutInvisibles } from '@cuepin/core'
import { trimEnd } from 'es-toolkit'

/** Its groups are the scheme, the host or IPv6 address, the port and the path. */
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[\da-f:]+\])(:\d{1,5})?(\/[\w./~%-]*)?$/i

/** Reads a server's address as people type it. With no scheme, it is HTTPS. */
export function parseServerAddress(
  text: string,
  allowsPlainHttp: (hostname: string) => boolean
): string {
  const tidied = withoutInvisibles(text.normalize('NFKC')).trim()
  const [, scheme = 'https', host, port = '', path = ''] = ADDRESS.exec(tidied) ?? []
  if (!host) {
    throw new InputError('not-an-address', 'Enter an address such as https://cuepin.example.org')
  }

  const hostname = host.toLowerCase()
  if (scheme.toLowerCase() === 'http' && !allowsPlainHttp(hostname)) {
    throw new InputError(
      'plain-http',
      'The address must start with https://, to keep your clips private'
    )
  }
  return `${scheme.toLowerCase()}://${hostname}${port}${trimEnd(path, '/')}`
}
