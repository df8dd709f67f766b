import type { WindowName } from '@cuepin/android-capture'
import { BubbleRoot } from '@cuepin/mobile/components/bubble/BubbleRoot'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import type { CaptureStandIn } from './captureDevice'

const WINDOWS: WindowName[] = ['bubble', 'panel']
const HIDDEN = { x: 0, y: 0, width: 0, height: 0 }

/** Draws the overlay's windows where Android would, over whatever its parent shows. */
export function OverlayWindows({ device }: { device: CaptureStandIn }): ReactNode {
  const isRunning = useStore(device.store, (state) => state.isRunning)
  if (!isRunning) return null

  return WINDOWS.map((name) => (
    <Frame key={name} device={device} name={name}>
      <BubbleRoot window={name} />
    </Frame>
  ))
}

interface FrameProps {
  device: CaptureStandIn
  name: WindowName
  children: ReactNode
}

function Frame({ device, name, children }: FrameProps): ReactNode {
  const frame = useStore(device.store, (state) => state.frames[name])
  const { x: left, y: top, width, height } = frame ?? HIDDEN
  // Jest lays nothing out, so the panel has no frame there even while it shows.
  const isHidden = name === 'bubble' && frame === null
  return (
    <View
      aria-hidden={isHidden}
      style={{ position: 'absolute', overflow: 'hidden', left, top, width, height }}
    >
      {children}
    </View>
  )
}
