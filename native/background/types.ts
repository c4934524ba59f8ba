export interface Background {}
