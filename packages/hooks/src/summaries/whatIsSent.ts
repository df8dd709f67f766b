/** What each feature sends beyond the Cuepin server. Shown beside the feature. */
export const WHAT_IS_SENT = {
  summary: 'The server sends the spoken words to its AI model, and never your note.',
  findLink: 'Cuepin searches YouTube for the title and channel, without your account.'
}
