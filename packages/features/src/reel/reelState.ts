export interface SkippedClip {
  id: string
  reason: string
}

export interface ReelState {
  /** The index in the queue, or null once the reel is over. */
  index: number | null
  /** Goes up each time a clip is to start, also when it is the same clip again. */
  playCount: number
  /** After Previous, a clip that cannot play is skipped backwards and not forwards. */
  isGoingBack: boolean
  isRepeating: boolean
  /** These are not tried again until a restart, so a repeating reel that cannot play still ends. */
  skipped: SkippedClip[]
}

export type ReelAction =
  | { type: 'next' | 'previous' | 'restart' | 'toggleRepeat' }
  | { type: 'jump'; id: string }
  | { type: 'skip'; clip: SkippedClip }

export const REEL_START: ReelState = {
  index: 0,
  playCount: 0,
  isGoingBack: false,
  isRepeating: false,
  skipped: []
}

export function advanceReel(ids: string[], state: ReelState, action: ReelAction): ReelState {
  switch (action.type) {
    case 'next':
      return goForward(ids, state)
    case 'previous':
      return goBack(ids, state)
    case 'jump':
      return goTo(state, ids.indexOf(action.id))
    case 'restart':
      return goTo({ ...state, skipped: [] }, 0)
    case 'toggleRepeat':
      return { ...state, isRepeating: !state.isRepeating }
    case 'skip': {
      // A player can report one failure twice, or after the person has moved on.
      if (ids.indexOf(action.clip.id) !== state.index) return state
      const noted = { ...state, skipped: [...state.skipped, action.clip] }
      return state.isGoingBack ? goBack(ids, noted) : goForward(ids, noted)
    }
  }
}

function goForward(ids: string[], state: ReelState): ReelState {
  const indexes = playableIndexes(ids, state)
  const later = indexes.find((index) => index > (state.index ?? Infinity))
  const afterLast = state.isRepeating ? indexes[0] : undefined
  return goTo(state, later ?? afterLast)
}

function goBack(ids: string[], state: ReelState): ReelState {
  const indexes = playableIndexes(ids, state)
  const earlier = indexes.findLast((index) => index < (state.index ?? Infinity))
  const beforeFirst = state.isRepeating ? indexes.at(-1) : indexes[0]
  return { ...goTo(state, earlier ?? beforeFirst), isGoingBack: true }
}

function goTo(state: ReelState, index: number | undefined): ReelState {
  return { ...state, index: index ?? null, playCount: state.playCount + 1, isGoingBack: false }
}

function playableIndexes(ids: string[], { skipped }: ReelState): number[] {
  const skippedIds = new Set(skipped.map(({ id }) => id))
  const indexes: number[] = []
  for (const [index, id] of ids.entries()) {
    if (!skippedIds.has(id)) indexes.push(index)
  }
  return indexes
}
