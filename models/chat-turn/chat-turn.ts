export interface Quote {
  segmentId: string;
  recordId: string;
}

export interface ChatTurn {
  id: string;
  role: "user" | "assistant";
  text: string;
  quotes: Quote[];
  viaCloud: boolean;
}
