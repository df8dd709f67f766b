import { tagKey, type Board } from '@cuepin/core'
import { NO_BOARD, type ClipQuery, type ClipSort } from '@cuepin/library'
import { useEffect } from 'react'
import { LIST_LABELS, NO_MATCHES } from './listWording.ts'
import { useBoards } from './useLibraryQuery.ts'
import { useTags } from './useTags.ts'

/** Only the most used tags get a chip. Any other gets one while it is the filter. */
const MOST_TAG_CHIPS = 30

export const LIBRARY_VIEWS = [
  { value: 'clips', label: 'Clips' },
  { value: 'videos', label: 'Videos' }
] as const

/** What the Library shows. */
export interface Filters {
  view: 'clips' | 'videos'
  search: string
  sort: ClipSort
  /** A board's id, or `NO_BOARD`. */
  boardId?: string
  tag?: string
}

type ChangeFilters = (filters: Partial<Filters>) => void

export const DEFAULT_FILTERS: Filters = { view: 'clips', search: '', sort: 'newest' }

export const SHOW_ALL: Partial<Filters> = { search: '', boardId: undefined, tag: undefined }

export function queryOf({ search, sort, boardId, tag }: Filters): ClipQuery {
  return { search: search.trim(), sort, boardId, tag }
}

export function isFiltered({ search, boardId, tag }: ClipQuery): boolean {
  return Boolean(search || boardId || tag)
}

export interface NoMatches {
  title: string
  message: string
  /** The way to see more clips: a button's label, and the change to the filters that it makes. */
  action: { label: string; filters: Partial<Filters> }
}

/** For a search or a tag that finds nothing. A search that a chip narrows says so. */
export function describeNoMatches({ search, boardId, tag }: ClipQuery, boards: Board[]): NoMatches {
  const board = boards.find(({ id }) => id === boardId)
  const limits: string[] = []
  if (boardId) limits.push(board ? `on “${board.name}”` : 'on no board')
  if (tag) limits.push(`with #${tag}`)

  if (!search || limits.length === 0) {
    return { ...NO_MATCHES, action: { label: LIST_LABELS.showAll, filters: SHOW_ALL } }
  }
  return {
    title: NO_MATCHES.title,
    message: `Only the clips ${limits.join(' ')} were searched.`,
    action: { label: 'Search all clips', filters: { boardId: undefined, tag: undefined } }
  }
}

export interface FilterChoice {
  key: string
  label: string
  color?: string
  isChosen: boolean
  press: () => void
}

/** The Library's chips. A filter is cleared once its board or tag no longer exists. */
export function useFilterChips(filters: Filters, change: ChangeFilters): FilterChoice[] {
  const chips = [...useBoardChips(filters, change), ...useTagChips(filters, change)]
  const all = {
    key: 'all',
    label: 'All',
    isChosen: !filters.boardId && !filters.tag,
    press: () => change({ boardId: undefined, tag: undefined })
  }
  return chips.length > 0 ? [all, ...chips] : []
}

function useBoardChips({ boardId }: Filters, change: ChangeFilters): FilterChoice[] {
  const { data: boards = [], isSuccess } = useBoards()
  const noBoard = { id: NO_BOARD, name: 'No board', color: undefined }
  const choices = boards.length > 0 ? [...boards, noBoard] : []

  const isGone = isSuccess && boardId !== undefined && !choices.some(({ id }) => id === boardId)
  useEffect(() => {
    if (isGone) change({ boardId: undefined })
  }, [isGone, change])

  return choices.map(({ id, name, color }) => ({
    key: id,
    label: name,
    color,
    isChosen: id === boardId,
    press: () => change({ boardId: id })
  }))
}

function useTagChips({ tag }: Filters, change: ChangeFilters): FilterChoice[] {
  const { data: names = [], isSuccess, isEnabled, isFetching } = useTags()
  const chosen = tag && names.find((name) => tagKey(name) === tagKey(tag))

  const isUpToDate = isSuccess && isEnabled && !isFetching
  const isGone = isUpToDate && tag !== undefined && !chosen
  useEffect(() => {
    if (isGone) change({ tag: undefined })
  }, [isGone, change])

  return names
    .filter((name, index) => index < MOST_TAG_CHIPS || name === chosen)
    .map((name) => ({
      key: `#${name}`,
      label: `#${name}`,
      isChosen: name === chosen,
      press: () => change({ tag: name === chosen ? undefined : name })
    }))
}
