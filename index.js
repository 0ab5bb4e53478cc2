import { AppRegistry } from 'react-native'

import { App, createAppServices } from '@/app'
import { createNativeDevice } from '@/native'

import { name as appName } from './app.json'

const apiUrl = process.env.KUSHAL_API_URL ?? 'http://localhost:8000'
// This registers the notification handler, so it stays at module scope: a background action mounts no component.
const services = createAppServices({ device: createNativeDevice(apiUrl), apiUrl })

AppRegistry.registerComponent(appName, () => () => <App services={services} />)
