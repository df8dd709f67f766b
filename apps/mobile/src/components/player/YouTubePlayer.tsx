import Constants from 'expo-constants'
import { useImperativeHandle, useRef, type ReactNode } from 'react'
import { WebView, type WebViewMessageEvent } from 'react-native-webview'
import {
  commandScript,
  playerEventSchema,
  type PlayerEvent,
  type PlayerProps
} from '@/lib/playerProtocol'

const SOURCE = {
  html: Constants.expoConfig?.extra?.playerPage as string,
  // YouTube refuses to play unless the page's address names the app that embeds it.
  baseUrl: `https://${Constants.expoConfig?.android?.package}`
}

/** YouTube's embedded player, in a WebView. */
export function YouTubePlayer({ ref, onEvent }: PlayerProps): ReactNode {
  // Without a type argument, WebView's declared props collapse to `never`.
  const webView = useRef<WebView<object>>(null)

  // Commands are injected as scripts, because a `postMessage` can arrive twice on Android.
  useImperativeHandle(
    ref,
    () => ({
      send: (command) => webView.current?.injectJavaScript(commandScript(command))
    }),
    []
  )

  function receive({ nativeEvent }: WebViewMessageEvent): void {
    const event = readEvent(nativeEvent.data)
    if (event) onEvent(event)
  }

  return (
    <WebView
      ref={webView}
      source={SOURCE}
      style={{ backgroundColor: 'black' }}
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      overScrollMode="never"
      onMessage={receive}
      onRenderProcessGone={() => onEvent({ type: 'unavailable' })}
    />
  )
}

function readEvent(message: string): PlayerEvent | null {
  try {
    return playerEventSchema.parse(JSON.parse(message))
  } catch {
    return null
  }
}
