import { createGrant } from '../../test/grant.factory.js';
import { parseGrantFile } from './grant-file.js';

const HEADER = 'store,store_identifier,guided,unlimited_favorites,expires_at';
const ROW = 'app_store,2000000123456789,true,false,';
const FILE = `${HEADER}\n${ROW}\n`;

function parseLines(...lines: string[]) {
  return parseGrantFile(Buffer.from(lines.join('\n')));
}

describe('parseGrantFile', () => {
  it.each([
    ['a BOM', `\uFEFF${FILE}`],
    ['CRLF', FILE.replaceAll('\n', '\r\n')],
    ['mixed line endings', `${HEADER}\r\n${ROW}\n${ROW}\r`],
    ['semicolons', FILE.replaceAll(',', ';')],
    ['tabs', FILE.replaceAll(',', '\t')],
    ['quoted cells', FILE.replace(/\w+/g, '"$&"')],
    ['quoted cells and semicolons', FILE.replace(/\w+/g, '"$&"').replaceAll(',', ';')],
    ['padded cells', FILE.replaceAll(',', ' , ')],
    ['upper case', FILE.toUpperCase()],
    ['spaces for underscores', FILE.replaceAll('_', ' ')],
    ['yes and no', FILE.replace('true,false', 'Yes,no')],
    ['empty rows', `\n${HEADER}\n\n,,,,\n${ROW}\n,,,,\n`],
    ['a title above the header', `Retained users\n\n${FILE}`],
    ['a sep= line', `sep=;\n${FILE.replaceAll(',', ';')}`],
    ['an additional column', `note,${HEADER}\n"a, b\nc",${ROW}`],
    ['a repeated row', `${FILE}${ROW}`],
  ])('reads a file with %s', (_name, content) => {
    expect(parseLines(content)).toEqual([createGrant()]);
  });

  it('reads UTF-16 with a BOM', () => {
    expect(parseGrantFile(Buffer.from(`\uFEFF${FILE}`, 'utf16le'))).toEqual([createGrant()]);
  });

  it('removes the renewal suffix of a Play order ID', () => {
    const [grant] = parseLines(HEADER, 'play_store,GPA.1234-5678-9012-34567..0,1,0,');

    expect(grant?.storeIdentifier).toBe('GPA.1234-5678-9012-34567');
  });

  it.each(['2.00E+15', '"2,00E+15"', '2e15'])('rejects the identifier %s', (identifier) => {
    expect(() => parseLines(HEADER, `app_store,${identifier},1,0,`)).toThrow(
      /Row 2, column store_identifier.*scientific notation.*format the column as text/,
    );
  });

  it.each([
    ['other,1,1,0,', 'column store, value "other": expected app_store or play_store'],
    ['app_store,,1,0,', 'column store_identifier, value ""'],
    ['play_store,1,1,0,', 'column store_identifier, value "1": expected an order ID'],
    ['app_store,1,maybe,0,', 'column guided, value "maybe"'],
    ['app_store,1,1', 'column unlimited_favorites, value ""'],
    ['app_store,1,1,0,soon', 'column expires_at, value "soon"'],
    ['app_store,1,1,0,,2030-01-01', 'column 6: the header has only 5 columns'],
  ])('names the row and column of the error in %s', (row, expectedMessage) => {
    expect(() => parseLines(HEADER, '', row)).toThrow(`Row 3, ${expectedMessage}`);
  });

  it('reports every error in one message', () => {
    expect(() => parseLines(HEADER, 'app_store,x,x,0,', 'x,1,1,0,')).toThrow(
      /Row 2, column store_identifier.*\nRow 2, column guided.*\nRow 3, column store,/,
    );
  });

  it('truncates the list after 100 errors', () => {
    expect(() => parseLines(HEADER, 'x,1,1,0,\n'.repeat(105))).toThrow(/Row 101.*\n.* 5 more$/);
  });

  it('rejects an identifier that is repeated with different values', () => {
    expect(() => parseLines(HEADER, 'app_store,1,1,0,', 'app_store,1,0,0,')).toThrow(
      'Row 3, column store_identifier: repeats row 2 with different values',
    );
  });

  it.each([
    ['an empty file', '', 'No header row found'],
    ['a missing header', ROW, 'No header row found'],
    ['a missing column', HEADER.replace(',expires_at', ''), 'Row 1, column expires_at'],
    ['a repeated column', `${HEADER},guided`, 'Row 1, column guided'],
    ['an unclosed quote', `${FILE}"app_store,1,1,0,`, 'Row 3: Quote Not Closed'],
  ])('rejects %s', (_name, content, expectedMessage) => {
    expect(() => parseLines(content)).toThrow(expectedMessage);
  });
});
