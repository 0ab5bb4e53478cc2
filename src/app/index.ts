export { App } from './App'
export { createAppServices } from './services/createAppServices'
