import { MAX_LIST_MEGABYTES } from '@cuepin/core'

export const IMPORT_CLIPS = {
  title: 'Import clips',
  detail: 'From a list of times, notes or a spreadsheet'
}

export const IMPORT_A_LIST = 'Import a list'

export const LOOKING_UP_VIDEO = 'Looking up the video'

export const TITLE_NOT_FOUND =
  'The title could not be looked up yet. One that you type shows until it is.'

export const LIST_FIELD = {
  label: 'Your list',
  placeholder: 'https://youtu.be/…\n0:00 Introduction\n12:04–13:30 The second law'
}

export const WHAT_IS_READ = {
  title: 'What Cuepin reads',
  kinds: [
    { title: 'Lists of times', detail: 'From a description or a comment, or as timed links' },
    { title: 'Markdown notes', detail: 'From Obsidian, Logseq, YiNote or Cuepin' },
    { title: 'Spreadsheets', detail: 'Copied cells or CSV, also from LosslessCut or Cuepin' },
    { title: "YiNote's export", detail: 'Its JSON file' }
  ],
  limit: `A file can be up to ${MAX_LIST_MEGABYTES} MB. It is read on this device.`
}
