export interface PhotoEngine {}
