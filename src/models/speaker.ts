export interface Speaker {
  id: string;
  recordId: string;
  label: string;
  /** The label is "Me" or "Other person", and follows the interface language. */
  labelIsDefault: boolean;
  isMe: boolean;
  /** The user chose who this is, so matching leaves it alone. */
  confirmed: boolean;
  personId: string | null;
  /** Unit length, pooled over the speaker's clean speech. Null for a chat's senders. */
  voiceEmbedding: Float32Array | null;
  /** The id of the model that made the embedding. */
  voiceModel: string | null;
}

/** Someone the user has named. Their embeddings are their voiceprints. */
export interface Person {
  id: string;
  name: string;
}

/** What naming a speaker taught about a voice. With no `personId`, it is the owner's. */
export interface Voiceprint {
  id: string;
  personId: string | null;
  speakerId: string;
  /** As heard; cut at 4 kHz as in a call; and without the bass as well. */
  band: "wide" | "telephone" | "landline";
  embedding: Float32Array;
  voiceModel: string;
}
