// The background's objects as a page sees them: each listed method sends a message. When one of
// these interfaces gains a method, the type checker asks for its name here.
import type { Moments } from '@cuepin/features/capture'
import type { DraftStore, Library, SyncStatus } from '@cuepin/library'
import type { Account, Session } from '@cuepin/session'
import type { StoreApi } from 'zustand/vanilla'
import { messages } from '@/messages/messages'
import { createRemoteCaller } from '@/messages/remote'
import { network } from './network'

const remote = createRemoteCaller((call) => messages.sendMessage('call', call))

/** The parts of a library that are read without waiting, so each page keeps its own copy. */
interface LibraryCopies {
  syncStatus: StoreApi<SyncStatus>
  changeCount: StoreApi<number>
  drafts: DraftStore
}

export function remoteSession(store: Session['store']): Session {
  return {
    store,
    ...remote.methods('session', [
      'start',
      'chooseServer',
      'beginSignIn',
      'finishSignIn',
      'resume',
      'signOut',
      'deleteAccount',
      'downloadAgain',
      'settleEarlierLibrary',
      'eraseKeptLibrary'
    ])
  }
}

export function remoteMoments(store: Moments['store']): Moments {
  return {
    store,
    ...remote.methods('moments', [
      'start',
      'saveAtOnce',
      'step',
      'endHere',
      'setNote',
      'setBoard',
      'save',
      'discard'
    ])
  }
}

export function remoteDraftStore(): Omit<DraftStore, 'store'> {
  return remote.methods('library.drafts', ['list', 'put'])
}

export function remoteAccount(copies: LibraryCopies): Omit<Account, 'user'> {
  return {
    library: remoteLibrary(copies),
    backend: remoteBackend(),
    network,
    youtube: remote.methods('youtube', [
      'status',
      'setConsent',
      'catchUp',
      'reconnect',
      'lookUpNow',
      'start',
      'stop'
    ]),
    requestSummary: remote.method('requestSummary')
  }
}

function remoteLibrary({ syncStatus, changeCount, drafts }: LibraryCopies): Library {
  return {
    clips: remote.methods('library.clips', [
      'get',
      'page',
      'list',
      'ids',
      'count',
      'tags',
      'add',
      'addMany',
      'edit',
      'move',
      'reorder',
      'pasteSpokenWords',
      'remove',
      'bringBack',
      'previewLinkChange',
      'setLink',
      'undoLinkChange'
    ]),
    videos: remote.methods('library.videos', [
      'get',
      'page',
      'knownFacts',
      'longestDuration',
      'withoutLink',
      'correct',
      'saveFacts',
      'linkAutomatically'
    ]),
    missingTitles: remote.methods('library.missingTitles', ['start', 'catchUp', 'stop']),
    transcripts: remote.methods('library.transcripts', [
      'lines',
      'source',
      'paste',
      'replace',
      'saveCaptions'
    ]),
    youtubeLookups: remote.methods('library.youtubeLookups', [
      'state',
      'saveState',
      'nextVideoId',
      'mayBeFound',
      'get',
      'save'
    ]),
    deletedClips: remote.methods('library.deletedClips', ['page', 'erase', 'eraseAll']),
    boards: remote.methods('library.boards', [
      'list',
      'add',
      'edit',
      'reorder',
      'runningTime',
      'placeClips',
      'remove',
      'bringBack'
    ]),
    settings: remote.methods('library.settings', ['get', 'edit']),
    unsentNotes: remote.methods('library.unsentNotes', ['list', 'clear']),
    backups: remote.methods('library.backups', [
      'listIds',
      'readRows',
      'previewChunk',
      'restoreChunk'
    ]),
    deviceValues: {
      ...remote.methods('library.deviceValues', ['set', 'remove']),
      // A schema cannot travel in a message, so the value is checked on this side.
      get: async (key, schema) =>
        schema.safeParse(await messages.sendMessage('getDeviceValue', key)).data ?? null
    },
    drafts,
    sync: {
      status: syncStatus,
      ...remote.methods('library.sync', [
        'start',
        'stop',
        'setVisible',
        'run',
        'runDue',
        'flush',
        'catchUp',
        'unsynced',
        'refused',
        'retry',
        'discard',
        'overruledDeletions',
        'dismissOverruledDeletions'
      ])
    },
    subscribe: (listener) => changeCount.subscribe(() => listener('sync')),
    close: remote.method('library.close')
  }
}

function remoteBackend(): Account['backend'] {
  return {
    auth: remote.methods('backend.auth', ['start', 'exchange', 'signOut']),
    account: remote.methods('backend.account', ['remove']),
    sync: remote.methods('backend.sync', [
      'push',
      'pull',
      'waitForChanges',
      'fetchRow',
      'listNoteVersions',
      'clearNoteVersions',
      'listDeletedClips',
      'eraseDeletedClip',
      'eraseAllDeletedClips'
    ]),
    summaries: remote.methods('backend.summaries', ['request', 'get', 'allowance', 'features']),
    youtube: remote.methods('backend.youtube', ['captions', 'facts', 'search'])
  }
}
