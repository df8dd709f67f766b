/**
 * A version 7 UUID, with the random bits of a version 4 one. Rows that are made one after another
 * then lie side by side in an index, where random ids would scatter a page of sync all over it.
 */
export function timeOrderedId(now: number, randomUuid: string): string {
  const time = Math.floor(now).toString(16).padStart(12, '0')
  const afterVersion = randomUuid.slice('00000000-0000-4'.length)
  return `${time.slice(0, 8)}-${time.slice(8)}-7${afterVersion}`
}
