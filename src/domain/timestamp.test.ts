import * as v from 'valibot';

import { timestampSchema } from './timestamp';

describe('timestampSchema', () => {
  it.each(['2027-01-08T12:04:00.000Z', '2028-02-29T00:00:00Z', '2027-03-01T00:30:00+09:00'])(
    'accepts %s',
    (timestamp) => {
      expect(v.is(timestampSchema, timestamp)).toBe(true);
    },
  );

  it.each([
    '2027-02-29T12:00:00.000Z',
    '2027-02-31T12:00:00.000Z',
    '2027-04-31T12:00:00.000Z',
    '2027-13-01T12:00:00.000Z',
    '2027-01-08T12:00:00+09',
    '2027-01-08T12:00:00',
    '2027-01-08',
    '',
  ])('rejects %j', (timestamp) => {
    expect(v.is(timestampSchema, timestamp)).toBe(false);
  });
});
