export interface DocumentDevice {}
