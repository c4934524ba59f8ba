export interface Secrets {}
