import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {startPreviewServer} from '../../dev/server/startPreviewServer';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../../dev/temporaryDirectory';

let dataDirectory;
let server;

async function sendRequest(route, {body, ...options} = {}) {
  const request = http.request(`${server.origin}${route}`, options).end(body);
  const [response] = await once(request, 'response');
  return {statusCode: response.statusCode, body: await text(response)};
}

beforeEach(async () => {
  dataDirectory = createTemporaryDirectory();
  const services = createFakeServices({dataDirectory});
  fs.writeFileSync(path.join(dataDirectory, 'cache/a b.txt'), 'content');
  server = await startPreviewServer({
    dataDirectory,
    bundleDirectory: path.join(dataDirectory, 'bundle'),
    getServices: () => services,
  });
});

afterEach(async () => {
  await server.close();
  removeDirectory(dataDirectory);
});

test('serves a file in the sandbox', async () => {
  expect(await sendRequest('/cache/a%20b.txt')).toEqual({
    statusCode: 200,
    body: 'content',
  });
});

test('serves no file outside the sandbox', async () => {
  const response = await sendRequest('/cache/..%2FkeyValueStorage.jsonl');

  expect(response.statusCode).toBe(404);
});

test.each([{host: 'example.com'}, {origin: 'https://example.com'}])(
  'refuses a request with the header %j',
  async headers => {
    const response = await sendRequest('/cache/a%20b.txt', {headers});

    expect(response.statusCode).toBe(403);
  },
);

test('does not expose the controls that take host paths', async () => {
  const response = await sendRequest('/call/documentPicker/setNextPath', {
    method: 'POST',
    body: JSON.stringify([dataDirectory]),
  });

  expect(response.body).toContain('is not a remote method');
});
