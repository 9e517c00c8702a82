import fs from 'node:fs';

import {seedPhotoJob} from '../../dev/sampleData/seedPhotoJob';
import {writeReportPdf} from '../../src/actions/reports/writeReportPdf';
import {createTestServices} from '../support/createTestLibrary';

/** At these sizes, the stored photos would exceed the limit several times over. */
const CASES = [
  {photoCount: 12, maxEdge: 1600, expectedEdge: 1280, maxBytes: 3e6},
  {photoCount: 80, maxEdge: 1000, expectedEdge: 900, maxBytes: 10e6},
];
const GRAIN_AMPLITUDE = 24;

test.each(CASES)(
  '$photoCount noisy photos fit in $maxBytes bytes at $expectedEdge pixels or more',
  async ({expectedEdge, maxBytes, ...options}) => {
    const {store, job} = await seedPhotoJob(createTestServices(), {
      ...options,
      grainAmplitude: GRAIN_AMPLITUDE,
    });

    const {path} = await store.dispatch(
      writeReportPdf({jobId: job.id, paper: 'A4', layout: 'sideBySide'}),
    );

    const pdf = fs.readFileSync(path, 'latin1');
    const jpegWidths = Array.from(
      pdf.matchAll(/\/Width (\d+)[^>]*\/DCTDecode/g),
      ([, width]) => Number(width),
    );
    expect(pdf.length).toBeLessThanOrEqual(maxBytes);
    expect(jpegWidths.filter(width => width >= expectedEdge)).toHaveLength(
      options.photoCount,
    );
  },
  180000,
);
