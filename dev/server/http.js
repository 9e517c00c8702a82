import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {isInsideDirectory} from '../fakes/sandbox';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.zip': 'application/zip',
};

/** Refuses other sites' pages, including ones that rebind a name to loopback. */
export function isLocalRequest({headers, socket}) {
  const allowedHosts = ['localhost', '127.0.0.1'].map(
    hostname => `${hostname}:${socket.localPort}`,
  );
  return (
    allowedHosts.includes(headers.host) &&
    [undefined, `http://${headers.host}`].includes(headers.origin)
  );
}

export function sendText(response, statusCode, text) {
  response.writeHead(statusCode, {'Content-Type': 'text/plain; charset=utf-8'});
  response.end(text);
}

export function sendJson(response, value) {
  response.writeHead(200, {'Content-Type': 'application/json'});
  response.end(JSON.stringify(value));
}

/** Responds with 404 unless `relativePath` is a file inside `directory`. */
export async function sendFile(response, directory, relativePath) {
  const filePath = path.resolve(directory, relativePath);
  const isServable =
    isInsideDirectory(directory, filePath) &&
    fs.statSync(filePath, {throwIfNoEntry: false})?.isFile();
  if (!isServable) {
    sendText(response, 404, `No file ${relativePath}`);
    return;
  }
  // Opened synchronously, since the app may delete the file at any time.
  const stream = fs.createReadStream(null, {fd: fs.openSync(filePath)});
  response.writeHead(200, {
    'Content-Type':
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  });
  await pipeline(stream, response);
}
