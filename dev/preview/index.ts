import '@cuepin/mobile/global.css'
import './src/quietAnimations'
import { registerRootComponent } from 'expo'
import { lazy } from 'react'
import { PHONE_WINDOW, PreviewPage } from './src/PreviewPage'

// The app runs in a frame of this same page, so that what it measures is a phone-sized window.
registerRootComponent(
  window.name === PHONE_WINDOW ? lazy(() => import('./src/PhoneWindow')) : PreviewPage
)
