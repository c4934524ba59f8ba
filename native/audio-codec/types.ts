export interface AudioCodec {}
