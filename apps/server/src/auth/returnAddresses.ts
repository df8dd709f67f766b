import type { ServerSettings } from '../settings.ts'

const PHONE_APP = 'cuepin://sign-in-return'
// A browser derives each of these from the extension's id, and hands it to no other extension.
const CHROMIUM_EXTENSION = 'https://dnnbgomkhbnldkkbplkmkaojfigpapmk.chromiumapp.org/'
const FIREFOX_EXTENSION = 'https://99b2c2b3a535ae92f8ac6da8859e15f16d9a6085.extensions.allizom.org/'

/** The only addresses to which the sign-in page hands a code. Each must match exactly. */
export function returnAddresses(settings: ServerSettings): string[] {
  return [PHONE_APP, CHROMIUM_EXTENSION, FIREFOX_EXTENSION, ...settings.EXTRA_RETURN_ADDRESSES]
}
