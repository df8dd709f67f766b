const BASE_URL = 'https://org.example.app'

/** Shows a page as react-native-webview does. Every request that a test has not routed fails. */
export async function showInWebView(page, html) {
  await page.context().route('**', (route) => route.abort())
  await page.route(`${BASE_URL}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: html })
  )
  await page.addInitScript(() => {
    window.posted = []
    window.ReactNativeWebView = { postMessage: (data) => window.posted.push(JSON.parse(data)) }
  })
  await page.goto(BASE_URL)
}

/** What the page has posted to the app, oldest first. */
export function postedMessages(page) {
  return page.evaluate(() => window.posted)
}
