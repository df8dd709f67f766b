export const DELETE_ACCOUNT = {
  buttonLabel: 'Delete account and data',
  title: 'Delete your account?',
  message:
    'Every clip, board, note and summary is erased from the server and from all your devices. This cannot be undone.',
  confirmLabel: 'Delete everything'
}

export const DISCARD_CHANGE = {
  title: 'Discard this change?',
  message: 'The server’s version takes its place. If the server has none, it is deleted.',
  confirmLabel: 'Discard change'
}
