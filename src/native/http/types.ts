/** "metered" is mobile data, a hotspot, or a network that the user has asked to spare. */
export type Connection = "wifi" | "metered" | "offline";

export interface HttpRequest {
  url: string;
  method?: "GET" | "POST";
  headers?: Record<string, string>;
  body?: string;
}

export interface HttpHead {
  status: number;
  /** By lower-case name. */
  headers: Record<string, string>;
}

/** The `code` of an error that the network caused. Others, such as a full disk, are passed on as they are. */
export const CONNECTION_FAILED = "CONNECTION_FAILED";

/** Only the network service may use this. Each exchange is named by its caller, and must be closed. */
export interface Http {
  connection(): Promise<Connection>;
  /** Resolves with the head of the reply. Sends no cookies and follows no redirect. */
  open(id: string, request: HttpRequest): Promise<HttpHead>;
  text(id: string): Promise<string>;
  /** Appends the next moment's worth of the body to a file. Returns its length, which is 0 at the end. */
  saveMore(id: string, path: string): Promise<number>;
  /** Also makes a call that is under way reject. */
  close(id: string): Promise<void>;
}
