export type CommunityRoutes = {}
