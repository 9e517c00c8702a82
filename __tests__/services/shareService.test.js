import {setPlatform} from './support/phone';
import {TurboModuleRegistry} from 'react-native';
import {createNativeError} from './support/mockReactNativeFs';

// Only the native module is replaced; the library's JavaScript runs.
const nativeShare = {
  getConstants: () => ({EMAIL: 'email'}),
  isBase64File: async () => false,
  open: jest.fn(),
  shareSingle: jest.fn(),
};
const {getEnforcing} = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name === 'RNShare' ? nativeShare : getEnforcing(name),
  );
const {shareService} = require('../../src/services/shareService');

const FILE = {path: '/cache/No. 5 Café #2.pdf', mimeType: 'application/pdf'};
const FILE_URI = 'file:///cache/No.%205%20Caf%C3%A9%20%232.pdf';
const MAIL = {
  ...FILE,
  recipient: 'office@example.com',
  subject: 'Report',
  message: 'Attached.',
};

beforeEach(() => {
  nativeShare.open.mockResolvedValue({success: true, message: 'OK'});
  nativeShare.shareSingle.mockResolvedValue({success: true, message: 'sent'});
});

describe('composeMail on iOS', () => {
  test('fills the composer and names the attachment', async () => {
    await shareService.composeMail(MAIL);
    expect(nativeShare.shareSingle).toHaveBeenCalledWith({
      social: 'email',
      email: 'office@example.com',
      subject: 'Report',
      message: 'Attached.',
      url: FILE_URI,
      urls: [FILE_URI],
      type: 'application/pdf',
      filename: 'No. 5 Café #2',
    });
  });

  test('omits a null recipient', async () => {
    await shareService.composeMail({...MAIL, recipient: null});
    expect(nativeShare.shareSingle.mock.lastCall[0]).not.toHaveProperty(
      'email',
    );
  });

  test('always passes the message that the native promise needs', async () => {
    await shareService.composeMail({...MAIL, message: undefined});
    expect(nativeShare.shareSingle.mock.lastCall[0].message).toBe('');
  });

  test.each([
    [{success: true, message: 'sent'}, 'completed'],
    [{success: false, message: 'saved'}, 'cancelled'],
    [{success: false, message: 'cancelled'}, 'cancelled'],
  ])('maps %j to %s', async (result, expectedOutcome) => {
    nativeShare.shareSingle.mockResolvedValue(result);
    expect(await shareService.composeMail(MAIL)).toBe(expectedOutcome);
  });

  test('is unavailable without a mail account', async () => {
    nativeShare.shareSingle.mockRejectedValue(
      createNativeError('com.rnshare', 'Mail services are not available.'),
    );
    expect(await shareService.composeMail(MAIL)).toBe('unavailable');
  });

  test.each(['failed', 'no data'])('rejects on code "%s"', async code => {
    const error = createNativeError(code, code);
    nativeShare.shareSingle.mockRejectedValue(error);
    await expect(shareService.composeMail(MAIL)).rejects.toBe(error);
  });
});

describe('shareFile on iOS', () => {
  test('shares the file alone when the message is empty', async () => {
    await shareService.shareFile({...FILE, message: ''});
    expect(nativeShare.open).toHaveBeenCalledWith({
      urls: [FILE_URI],
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test.each([
    [{success: true, message: 'com.apple.UIKit.activity.AirDrop'}, 'completed'],
    [{success: false, message: 'com.apple.UIKit.activity.Mail'}, 'cancelled'],
    [{success: false, message: ''}, 'cancelled'],
  ])('maps %j to %s', async (result, expectedOutcome) => {
    nativeShare.open.mockResolvedValue(result);
    expect(await shareService.shareFile(FILE)).toBe(expectedOutcome);
  });

  test('rejects when the activity fails', async () => {
    nativeShare.open.mockRejectedValue(
      createNativeError('error', 'activityError'),
    );
    await expect(shareService.shareFile(FILE)).rejects.toThrow('activityError');
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('composeMail opens the chooser with the mail fields', async () => {
    await shareService.composeMail(MAIL);
    expect(nativeShare.open).toHaveBeenCalledWith({
      email: 'office@example.com',
      subject: 'Report',
      message: 'Attached.',
      url: FILE_URI,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  describe.each(['composeMail', 'shareFile'])('%s', method => {
    test.each([
      [
        'the chosen-target broadcast',
        {success: true, message: 'OK'},
        'completed',
      ],
      ['RESULT_OK', {success: true}, 'completed'],
      ['RESULT_CANCELED', {success: false, message: 'CANCELED'}, 'cancelled'],
    ])('maps %s', async (_signal, result, expectedOutcome) => {
      nativeShare.open.mockResolvedValue(result);
      expect(await shareService[method](MAIL)).toBe(expectedOutcome);
    });

    test('rejects when the chooser cannot open', async () => {
      nativeShare.open.mockRejectedValue(
        createNativeError('EUNSPECIFIED', 'not_available'),
      );
      await expect(shareService[method](MAIL)).rejects.toThrow('not_available');
    });
  });
});
