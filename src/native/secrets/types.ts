/** Small secrets, kept apart from the diary so that no export holds them. Names are letters, digits, dots and dashes. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
