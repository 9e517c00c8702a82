import * as v from 'valibot';

import {
  addressSchema,
  calendarDateSchema,
  checklistTextSchema,
  emailSchema,
  issueDescriptionSchema,
  labelSchema,
  nameSchema,
  noteSchema,
  parseInput,
  phoneSchema,
  roomNameSchema,
  websiteSchema,
} from '../../src/domain/fieldSchemas';
import {clientSchema, roomTemplateSchema} from '../../src/domain/schemas';
import {createStarterRecords} from '../../src/domain/starterContent';

const getMessage = (schema, input) =>
  v.safeParse(schema, input).issues?.[0].message;

describe.each([
  ['client name', clientSchema.entries.name, 80],
  ['room name', roomNameSchema, 60],
  ['note', noteSchema, 2000],
  ['checklist item', checklistTextSchema, 120],
  ['issue description', issueDescriptionSchema, 1000],
  ['label', labelSchema, 80],
  ['address', addressSchema, 200],
])('%s', (_name, schema, limit) => {
  test(`accepts ${limit} characters inside outer spaces`, () => {
    expect(parseInput(schema, ` ${'a'.repeat(limit)} `)).toBe(
      'a'.repeat(limit),
    );
  });

  test(`rejects ${limit + 1} characters and names both lengths`, () => {
    expect(getMessage(schema, 'a'.repeat(limit + 1))).toBe(
      `Use up to ${limit} characters. This has ${limit + 1}.`,
    );
  });
});

describe.each([
  ['client name', clientSchema.entries.name],
  ['room name', roomNameSchema],
  ['checklist item', checklistTextSchema],
])('required %s', (_name, schema) => {
  test('accepts one character', () => {
    expect(parseInput(schema, 'A')).toBe('A');
  });

  test('rejects spaces only', () => {
    expect(getMessage(schema, '   ')).toBe('Please fill this in.');
  });
});

describe('text', () => {
  test('counts an emoji as one character', () => {
    expect(parseInput(nameSchema, '🧽'.repeat(80))).toBe('🧽'.repeat(80));
  });

  test('joins the lines of a pasted name', () => {
    expect(parseInput(nameSchema, 'Elm\r\nHouse')).toBe('Elm House');
  });

  test('keeps the line breaks of a note', () => {
    expect(parseInput(noteSchema, 'One\r\n\r\nTwo')).toBe('One\n\nTwo');
  });

  test('removes control characters and unpaired surrogates', () => {
    expect(parseInput(noteSchema, 'a\u0000b\ud83dc')).toBe('abc');
  });
});

describe('e-mail address', () => {
  test.each([
    ["o'brien+flat2@example.co.uk", "o'brien+flat2@example.co.uk"],
    ['o’brien@example.com', "o'brien@example.com"],
    [' Office@Example.COM ', 'Office@Example.COM'],
    ['\u202aoffice@example.com\u202c', 'office@example.com'],
    ['info@xn--bcher-kva.example', 'info@xn--bcher-kva.example'],
    ['', null],
    [undefined, null],
  ])('reads %j as %j', (input, expected) => {
    expect(parseInput(emailSchema, input)).toBe(expected);
  });

  test.each([
    'office',
    'a@b',
    'a@example.',
    'a b@example.com',
    'a@@example.com',
    'a..b@example.com',
    'a@example.com, b@example.com',
  ])('rejects %j', input => {
    expect(getMessage(emailSchema, input)).toBe(
      'Enter an e-mail address like name@example.com.',
    );
  });
});

describe('phone number', () => {
  test.each(['+44 (0)20 7946 0000', '555-0100 ext. 12', '020.7946.0000'])(
    'accepts %j',
    input => {
      expect(parseInput(phoneSchema, input)).toBe(input);
    },
  );

  test('rejects text without digits', () => {
    expect(getMessage(phoneSchema, 'call me')).toMatch(/phone number/);
  });
});

describe('website', () => {
  test.each([
    'example.com',
    'https://www.example.co.uk/clean?x=1',
    'HTTP://Example.com',
    'example.com/@cleaner',
  ])('accepts %j', input => {
    expect(parseInput(websiteSchema, input)).toBe(input);
  });

  test.each(['example', 'my site.com', 'office@example.com'])(
    'rejects %j',
    input => {
      expect(getMessage(websiteSchema, input)).toMatch(/website/);
    },
  );
});

describe('calendar date', () => {
  test('accepts a leap day', () => {
    expect(parseInput(calendarDateSchema, '2028-02-29')).toBe('2028-02-29');
  });

  test.each(['2027-02-29', '11/01/2027', '2027-01-11T00:00:00Z'])(
    'rejects %j',
    input => {
      expect(getMessage(calendarDateSchema, input)).toBe(
        'Choose a valid date.',
      );
    },
  );
});

describe('room template', () => {
  const createTemplate = (roomCount, itemsPerRoom) => ({
    name: 'Large house',
    rooms: Array(roomCount).fill({
      name: 'Room',
      checklist: Array(itemsPerRoom).fill('Dust'),
    }),
  });

  test('rejects more rooms than a job can hold', () => {
    expect(getMessage(roomTemplateSchema, createTemplate(61, 0))).toBe(
      'A job can have up to 60 rooms.',
    );
  });

  test('rejects more checklist items than a job can hold', () => {
    expect(getMessage(roomTemplateSchema, createTemplate(7, 143))).toBe(
      'A job can have up to 1000 checklist items.',
    );
  });

  test('accepts every starter template', () => {
    const templates = Object.values(createStarterRecords().roomTemplates);

    expect(
      templates.map(template => parseInput(roomTemplateSchema, template).name),
    ).toEqual([
      'Regular clean',
      'Deep clean',
      'End of tenancy',
      'Holiday let turnover',
    ]);
  });
});
