export interface HealthDevice {}
