import { OverlayWindows } from '@cuepin/dev/phone/OverlayWindows'
import { App } from '@cuepin/mobile/App'
import { ServicesContext } from '@cuepin/mobile/services/services'
import { startServices } from '@cuepin/mobile/services/startServices'
import type { ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { AndroidSettings } from './AndroidSettings'
import { browserParts } from './browserParts'
import { Controls } from './Controls'
import { phone } from './phone'
import { CONTROLS_ID } from './PreviewPage'
import { YouTubeApp } from './YouTubeApp'

const routes = require.context('../../../apps/mobile/app')
const services = startServices({ ...phone, ...browserParts(phone.network) })
const controls = parent.document.getElementById(CONTROLS_ID)

export default function PhoneWindow(): ReactNode {
  return (
    <ServicesContext value={services}>
      {/* Android draws no ring around a focused field. */}
      <style>{'input[dir], textarea { outline: none }'}</style>
      <App services={services} routes={routes} />
      <YouTubeApp />
      <AndroidSettings />
      <OverlayWindows device={phone.captureDevice} />
      {controls && createPortal(<Controls />, controls)}
    </ServicesContext>
  )
}
