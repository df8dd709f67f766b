// wxt.config.ts reads this under Node, so it has a file that imports no browser API.
export const YOUTUBE_PAGES = 'https://www.youtube.com/*'
