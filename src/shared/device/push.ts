export interface PushDevice {}
