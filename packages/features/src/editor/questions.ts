export const DISCARD_CHANGES = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard'
}

export const SAVE_CHANGES = {
  title: 'Save your changes?',
  message: 'They are lost if you leave without saving.',
  cancelLabel: DISCARD_CHANGES.cancelLabel
}

export const DISCARD_INVALID_CHANGES = {
  ...DISCARD_CHANGES,
  message: 'They cannot be saved until the error is fixed.'
}
