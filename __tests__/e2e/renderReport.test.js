import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {writeTestFile} from '../backup/support/archives';
import {
  createHandWrittenBackup,
  JOB,
  ROOM,
} from '../backup/support/handWrittenBackup';
import {createTestDirectory} from '../support/createTestLibrary';
import {readPdf} from './support/readPdf';

function runRenderReport(archive, jobId) {
  const output = path.join(createTestDirectory(), 'report.pdf');
  const options = {
    backup: writeTestFile(archive),
    job: jobId,
    paper: 'Letter',
    layout: 'largePhoto',
    output,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  const command = [
    '-r',
    './scripts/registerBabel.js',
    'dev/renderReport.js',
    ...args,
  ];
  return {...spawnSync(process.execPath, command, {encoding: 'utf8'}), output};
}

test('writes the PDF of the job with the backup’s identifier', async () => {
  const id = 'jobs/1';
  const archive = createHandWrittenBackup({
    jobs: [{...JOB, id}],
    rooms: [{...ROOM, jobId: id}],
    issues: [],
  });

  const {status, output} = runRenderReport(archive, id);

  expect(status).toBe(0);
  const {text, pages} = await readPdf(output);
  expect(text).toContain('Mop floor');
  expect(pages[0].width).toBeCloseTo(612, 0);
});

test('prints the user’s message and exits with 1 for a refused backup', () => {
  const {status, stderr, output} = runRenderReport(
    createHandWrittenBackup({schemaVersion: 2}),
    JOB.id,
  );

  expect(status).toBe(1);
  expect(stderr).toContain('made by a newer version of Shineproof');
  expect(fs.existsSync(output)).toBe(false);
});
