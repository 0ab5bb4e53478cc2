export interface NotificationDevice {}
