export { connectBackend, type Backend } from './backend.ts'
export type { Connection } from './http.ts'
export { createTitleLookUp, type LookUpTitle } from './oembed.ts'
export { downloadPicture } from './pictures.ts'
