export const healthScreens = null
