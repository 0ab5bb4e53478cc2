export const communityScreens = null
