export const communityRefusals = {}
