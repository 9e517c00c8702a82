import {createFakeBilling} from './createFakeBilling';
import {createFakeCamera} from './createFakeCamera';
import {createFakeDevice} from './createFakeDevice';
import {createFakeFileSystem} from './createFakeFileSystem';
import {createFakeImageProcessor} from './createFakeImageProcessor';
import {createFakeKeyValueStorage} from './createFakeKeyValueStorage';
import {createFakePdfGenerator} from './createFakePdfGenerator';
import {createFakePermissions} from './createFakePermissions';
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
} from './createFakePickers';
import {createFakeShareService} from './createFakeShareService';
import {createFaultInjector} from './faultInjector';
import {createSandbox} from './sandbox';

/**
 * Creates every service of docs/services.md except the views, stored under
 * `dataDirectory`. A second call with the same directory is an app restart.
 */
export function createFakeServices({dataDirectory}) {
  const injector = createFaultInjector();
  const sandbox = createSandbox(dataDirectory, injector);
  const context = {dataDirectory, injector, sandbox};

  return {
    billing: createFakeBilling(context),
    camera: createFakeCamera(context),
    device: createFakeDevice(),
    documentPicker: createFakeDocumentPicker(context),
    fileSystem: createFakeFileSystem(context),
    imageProcessor: createFakeImageProcessor(context),
    keyValueStorage: createFakeKeyValueStorage(context),
    pdfGenerator: createFakePdfGenerator(context),
    permissions: createFakePermissions(context),
    photoPicker: createFakePhotoPicker(context),
    shareService: createFakeShareService(context),

    faults: injector.faults,
    /** Ends this launch: pending and later operations reject without effect. */
    dispose() {
      injector.state.isTerminated = true;
    },
  };
}
