export { connectBackend, type Backend } from './backend.ts'
export type { Connection } from './http.ts'
export { createTitleLookUp, downloadPicture } from './titlesAndThumbnails.ts'
