export { connectBackend, type Backend } from './backend.ts'
export type { Connection } from './http.ts'
export { createTitleLookUp } from './oembed.ts'
export { downloadPicture } from './pictures.ts'
