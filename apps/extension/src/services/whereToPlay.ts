import { create } from 'zustand'

export type WhereToPlay = 'sameTab' | 'newTab' | 'nowhere'

/** Has `answer` while the question is open. `WhereToPlayQuestion` draws it. */
export const useWhereToPlay = create<{ answer?: (where: WhereToPlay) => void }>(() => ({}))

export async function askWhereToPlay(): Promise<WhereToPlay> {
  const where = await new Promise<WhereToPlay>((answer) => useWhereToPlay.setState({ answer }))
  useWhereToPlay.setState({ answer: undefined })
  return where
}
