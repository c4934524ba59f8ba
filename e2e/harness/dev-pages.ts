import http, { type RequestListener } from "node:http";

// Built like a release, without the overlays and sockets of development, but incrementally.
const BUNDLE =
  "/index.bundle?platform=web&dev=false&minify=false&lazy=false&transform.routerRoot=app";

const PAGE = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Voice Diary</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html,body,#root{height:100%}body{overflow:hidden}#root{display:flex;flex:1}</style>
<div id="root"></div><script src="${BUNDLE}" defer></script></html>`;

/** Takes the app from a running `expo start`, so that a change needs no new export. */
export const devPages =
  (metroUrl: string): RequestListener =>
  (request, response) => {
    if (request.headers["sec-fetch-dest"] === "document")
      return void response.setHeader("Content-Type", "text/html").end(PAGE);
    http
      .get(metroUrl + request.url, (answer) => {
        response.writeHead(answer.statusCode!, answer.headers);
        answer.pipe(response);
      })
      .on("error", (error) =>
        response
          .writeHead(502)
          .end(`No Metro at ${metroUrl}: ${error.message}`),
      );
  };
