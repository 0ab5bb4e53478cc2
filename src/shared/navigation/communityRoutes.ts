export type CommunityRoutes = {
  CommunityProfile: undefined
  Points: undefined
  Cheers: undefined
}
