import path from 'node:path';
import {findChromium} from '../launchChromium';
import {createBundler} from './bundlePreview';
import {createPanelSession} from './createPanelSession';
import {startPreviewServer} from './startPreviewServer';

const DEFAULT_PORT = 8090;

async function main({PORT, DATA_DIRECTORY}) {
  const dataDirectory = path.resolve(DATA_DIRECTORY || '.preview-data');
  const bundleDirectory = path.join(dataDirectory, 'bundle');
  const bundler = await createBundler(bundleDirectory);
  const {origin} = await startPreviewServer({
    ...createPanelSession(dataDirectory),
    port: Number(PORT || DEFAULT_PORT),
    dataDirectory,
    bundleDirectory,
    rebuild: () => bundler.rebuild(),
  });
  console.log(`Shineproof preview: ${origin}`);
  console.log(`Data directory: ${dataDirectory}`);

  try {
    findChromium();
  } catch (error) {
    console.warn(`The preview cannot create PDFs. ${error.message}`);
  }
}

main(process.env).catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to another port.`
      : error.message,
  );
  process.exit(1);
});
