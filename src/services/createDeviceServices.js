import {createBilling} from './billing';
import {CameraView} from './CameraView';
import {DatePicker} from './DatePicker';
import {device} from './device';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {HtmlView} from './HtmlView';
import {imageProcessor} from './imageProcessor';
import {keyValueStorage} from './keyValueStorage';
import {pdfGenerator} from './pdfGenerator';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {shareService} from './shareService';

/** Creates the phone's implementation of docs/services.md. */
export const createDeviceServices = () => ({
  billing: createBilling(),
  device,
  documentPicker,
  fileSystem,
  imageProcessor,
  keyValueStorage,
  pdfGenerator,
  permissions,
  photoPicker,
  shareService,
  CameraView,
  DatePicker,
  HtmlView,
  PdfView,
});
