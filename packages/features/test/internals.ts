// The work behind some hooks, which the benchmarks time without React.
export { pagesQuery } from '../src/library/pagesQuery.ts'
export { bringBackClips, moveClips, removeClips } from '../src/selection/bulkEdit.ts'
