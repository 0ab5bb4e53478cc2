import { AppRegistry } from 'react-native'

import { App, createAppServices } from '@/app'
import { applyAppearance, createNativeDevice } from '@/native'

import { name as appName } from './app.json'

// The default is the development server. babel.config.js refuses a release build without KUSHAL_API_URL.
const apiUrl = process.env.KUSHAL_API_URL || `http://127.0.0.1:${process.env.PORT || 8000}`
// This registers the notification handler, so it stays at module scope: a background action mounts no component.
const services = createAppServices({ device: createNativeDevice(apiUrl), apiUrl })
services.stores.preferences.subscribe(({ appearance }) => applyAppearance(appearance))

AppRegistry.registerComponent(appName, () => () => <App services={services} />)
