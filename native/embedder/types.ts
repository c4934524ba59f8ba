export interface Embedder {}
