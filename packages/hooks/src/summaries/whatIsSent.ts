/** What each feature sends beyond the Cuepin server. Shown beside the feature. */
export const WHAT_IS_SENT = {
  summary: 'The server sends the spoken words to its AI model, and never your note.',
  spokenWords: 'The server asks YouTube for the video’s captions. YouTube is not told who you are.',
  findLink:
    'The server searches YouTube for the title and channel. YouTube is not told who you are.'
}
