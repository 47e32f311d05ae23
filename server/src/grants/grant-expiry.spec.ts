import { expirySchema } from './grant-expiry.js';

describe('expirySchema', () => {
  it.each([
    ['2030-03-04', '2030-03-04T23:59:59.999Z'],
    ['2030/3/4', '2030-03-04T23:59:59.999Z'],
    ['31.12.2030', '2030-12-31T23:59:59.999Z'],
    ['12/31/2030', '2030-12-31T23:59:59.999Z'],
    ['5/5/2030', '2030-05-05T23:59:59.999Z'],
    ['2030-03-04 9:30', '2030-03-04T09:30:00Z'],
    ['2030-03-04T09:30:15.250Z', '2030-03-04T09:30:15.250Z'],
    ['2030-03-04T09:00:00+09:00', '2030-03-04T00:00:00Z'],
  ])('parses %s as %s', (cell, expectedTimestamp) => {
    expect(expirySchema.parse(cell)).toBe(Date.parse(expectedTimestamp));
  });

  it('names both interpretations of an ambiguous date', () => {
    expect(() => expirySchema.parse('01/02/2030')).toThrow('write 2030-01-02 or 2030-02-01');
  });

  it.each(['2030-02-30', '2030-13-01', '12/31/30', '47848', '2030-01-01 25:00', 'never'])(
    'rejects %s and names the format',
    (cell) => {
      expect(() => expirySchema.parse(cell)).toThrow('write it as YYYY-MM-DD');
    },
  );
});
