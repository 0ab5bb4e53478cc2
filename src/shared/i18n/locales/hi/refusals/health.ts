export const healthRefusals = {}
