import {PDF_TIMEOUT_MS, printPdf} from '../../src/actions/reports/printPdf';

describe('printPdf', () => {
  /** `pendingCalls` holds the function that resolves each call of the generator. */
  function createServices({fileSize = 1} = {}) {
    const pendingCalls = [];
    return {
      pendingCalls,
      pdfGenerator: {
        generatePdf: () => new Promise(resolve => pendingCalls.push(resolve)),
      },
      fileSystem: {getFileSize: async () => fileSize, remove: jest.fn()},
    };
  }
  const settlePromises = () => jest.advanceTimersByTimeAsync(0);

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('gives up on a generator that never answers', async () => {
    const result = printPdf(createServices(), {}).catch(error => error);

    await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);

    expect((await result).userMessage).toContain('Nothing was sent');
  });

  test('rejects an empty file', async () => {
    const services = createServices({fileSize: 0});
    const result = printPdf(services, {});
    await settlePromises();

    services.pendingCalls[0]('empty.pdf');

    await expect(result).rejects.toThrow('empty file');
  });

  test('rejects at once on cancel, and removes the file when it arrives', async () => {
    const services = createServices();
    const abortController = new AbortController();
    const result = printPdf(services, {}, abortController.signal);
    await settlePromises();

    abortController.abort();
    await expect(result).rejects.toThrow('cancelled');
    services.pendingCalls[0]('late.pdf');
    await settlePromises();

    expect(services.fileSystem.remove).toHaveBeenCalledWith('late.pdf');
  });

  test('never overlaps two calls', async () => {
    const services = createServices();
    const results = Promise.all([
      printPdf(services, {}),
      printPdf(services, {}),
    ]);
    await settlePromises();
    expect(services.pendingCalls).toHaveLength(1);

    services.pendingCalls[0]('first.pdf');
    await settlePromises();
    services.pendingCalls[1]('second.pdf');

    expect(await results).toEqual(['first.pdf', 'second.pdf']);
  });
});
