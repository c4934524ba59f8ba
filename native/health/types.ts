export interface Health {}
