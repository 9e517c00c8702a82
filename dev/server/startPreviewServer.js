import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import {REMOTE_METHODS, REMOTE_SUBSCRIPTIONS} from '../preview/remoteMethods';
import {
  getSampleLogoPath,
  getSamplePhotoPath,
} from '../sampleData/sampleImages';
import {PROJECT_DIRECTORY} from './bundlePreview';
import {createPickerBridge} from './createPickerBridge';
import {isLocalRequest, sendFile, sendJson, sendText} from './http';

const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview/public');
const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets/fonts');
const PDFJS_DIRECTORY = path.dirname(
  require.resolve('pdfjs-dist/legacy/build/pdf.min.mjs'),
);

function getAllowedMethod(services, allowedMethods, route) {
  const [serviceName, methodName] = route.split('/');
  if (!allowedMethods[serviceName]?.includes(methodName)) {
    throw new Error(`${serviceName}.${methodName} is not a remote method`);
  }
  return services[serviceName][methodName];
}

/** Returns the handler of `POST /call/<target>/<method>`. */
function createCallHandler({getServices, extraTargets}) {
  function getMethod(route) {
    const [targetName, methodName] = route.split('/');
    return Object.hasOwn(extraTargets, targetName)
      ? extraTargets[targetName][methodName]
      : getAllowedMethod(getServices(), REMOTE_METHODS, route);
  }

  return async ({request, response, route}) => {
    const args = await json(request);
    try {
      sendJson(response, {result: await getMethod(route)(...args)});
    } catch (error) {
      sendJson(response, {error: {...error, message: error.message}});
    }
  };
}

function streamEvents(services, {response, route}) {
  const subscribe = getAllowedMethod(services, REMOTE_SUBSCRIPTIONS, route);
  response.writeHead(200, {'Content-Type': 'text/event-stream'});
  response.flushHeaders();
  const unsubscribe = subscribe((...args) =>
    response.write(`data: ${JSON.stringify(args)}\n\n`),
  );
  response.on('close', unsubscribe);
}

async function sendSampleImage({response, route}) {
  const [sceneName, condition, orientation] = route.split('/');
  const filePath = await (sceneName === 'logo'
    ? getSampleLogoPath()
    : getSamplePhotoPath({
        sceneName,
        isClean: condition === 'clean',
        orientation,
      }));
  await sendFile(response, path.dirname(filePath), filePath);
}

function getConfiguration({device, fileSystem}) {
  return {
    locale: device.getLocale(),
    textScale: device.getTextScale(),
    libraryDirectory: fileSystem.libraryDirectory,
    cacheDirectory: fileSystem.cacheDirectory,
    fontFileNames: fs
      .readdirSync(FONT_DIRECTORY)
      .filter(name => name.endsWith('.ttf')),
  };
}

/** Handlers by HTTP method and first path segment; `route` is the remainder. */
function createHandlers(options) {
  const {getServices, bundleDirectory, rebuild, panel} = options;
  const pickerBridge = createPickerBridge(options);
  const preview = {
    ...pickerBridge.methods,
    getConfiguration: () => getConfiguration(getServices()),
    selectShareOutcome: outcome =>
      getServices().shareService.setNextOutcome(outcome),
  };
  const {libraryDirectory, cacheDirectory} = getServices().fileSystem;

  const serveDirectory =
    directory =>
    ({response, route}) =>
      sendFile(response, directory, route);
  const servePage =
    fileName =>
    async ({response}) => {
      await rebuild?.();
      await sendFile(response, PUBLIC_DIRECTORY, fileName);
    };

  return {
    'GET /': servePage('index.html'),
    'GET /app': servePage('app.html'),
    'GET /public': serveDirectory(PUBLIC_DIRECTORY),
    'GET /bundle': serveDirectory(bundleDirectory),
    'GET /fonts': serveDirectory(FONT_DIRECTORY),
    'GET /pdfjs': serveDirectory(PDFJS_DIRECTORY),
    'GET /library': serveDirectory(libraryDirectory),
    'GET /cache': serveDirectory(cacheDirectory),
    'GET /samples': sendSampleImage,
    'GET /events': context => streamEvents(getServices(), context),
    'POST /call': createCallHandler({
      getServices,
      extraTargets: {preview, panel},
    }),
    'POST /upload': async ({request, response, route}) =>
      sendJson(response, await pickerBridge.storeUpload(route, request)),
  };
}

async function handleRequest(handlers, request, response) {
  if (!isLocalRequest(request)) {
    sendText(response, 403, 'Host and Origin must be this loopback server');
    return;
  }
  const {pathname} = new URL(request.url, 'http://localhost');
  const [, firstSegment, ...segments] = pathname.split('/');
  const handler = handlers[`${request.method} /${firstSegment}`];
  if (!handler) {
    sendText(response, 404, `No route for ${request.method} ${pathname}`);
    return;
  }
  const route = decodeURIComponent(segments.join('/'));
  await handler({request, response, route});
}

/**
 * Serves the preview on loopback and resolves to `{origin, close}`.
 *
 * @param {object} options
 * @param {number} [options.port] A free port when omitted.
 * @param {string} options.dataDirectory
 * @param {string} options.bundleDirectory
 * @param {() => object} options.getServices Returns the current Node fakes.
 * @param {() => Promise} [options.rebuild] Runs before each page load.
 * @param {object} [options.panel] Methods that the control panel may call.
 */
export async function startPreviewServer({port = 0, ...options}) {
  const handlers = createHandlers(options);
  const server = http.createServer((request, response) =>
    handleRequest(handlers, request, response).catch(error =>
      response.headersSent
        ? response.destroy()
        : sendText(response, 500, error.message),
    ),
  );
  // A timeout could close a connection just as the browser reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
