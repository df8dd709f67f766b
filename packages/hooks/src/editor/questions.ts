export const DISCARD_CHANGES = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  cancelLabel: 'Keep editing'
}
