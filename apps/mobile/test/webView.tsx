import { useImperativeHandle } from 'react'
import { View } from 'react-native'

/** What the app has sent to the page. */
export const toPage = {
  injectJavaScript: jest.fn(),
  postMessage: jest.fn(),
  requestFocus: jest.fn()
}

/** Takes the place of react-native-webview, which needs a native side. It loads no page. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => toPage)
  return <View testID="web-view" {...props} />
}
