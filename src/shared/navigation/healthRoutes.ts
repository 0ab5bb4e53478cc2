export type HealthRoutes = {}
