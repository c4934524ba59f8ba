import { httpOverFetch } from "./over-fetch";
import { CONNECTION_FAILED } from "./types";

// As expo/fetch's body is, when the connection broke just after the head.
const deafToAbort = async () => new Response(new ReadableStream());

it.each(["text", "saveMore"])(
  "closing ends a call to %s that the platform never settles",
  async (method) => {
    const http = httpOverFetch(deafToAbort);
    await http.open("id", { url: "unused" });
    const reading = http[method]("id", "file");
    await http.close("id");
    await expect(reading).rejects.toMatchObject({ code: CONNECTION_FAILED });
  },
  5000,
);
