import type { PickedFile } from '../exports/platformActions.ts'

export type ListSource = string | PickedFile

let handedOver: ListSource | undefined

/** Leaves a list for the Import screen that opens next, since a route has no room for one. */
export function handOverList(source: ListSource): void {
  handedOver = source
}

export function takeHandedOverList(): ListSource | undefined {
  const source = handedOver
  handedOver = undefined
  return source
}
