import { readTable } from './readTable';

const TEXT = 'Name,Owner\r\nZoë,O’Brien\r\n';
const EXPECTED_CELLS = [['Zoë', 'O’Brien']];

const readCells = (content) => readTable(Buffer.from(content)).rows.map(({ cells }) => cells);

describe('readTable', () => {
  it.each([
    ['UTF-8', TEXT],
    ['UTF-8 with a BOM', `\uFEFF${TEXT}`],
    ['UTF-16LE with a BOM', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE with a BOM', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
    ['UTF-16LE without a BOM', Buffer.from(TEXT, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT.replace('’', '\x92'), 'latin1')],
    ['semicolons', TEXT.replaceAll(',', ';')],
    ['tabs', TEXT.replaceAll(',', '\t')],
    ['carriage returns alone', TEXT.replaceAll('\n', '')],
    ['a title and blank rows', `Patients, all, by name\n\n${TEXT},\n\n`],
    ['a separator line', `sep=;\n${TEXT.replaceAll(',', ';')}`],
  ])('reads a file with %s', (_name, content) => {
    expect(readCells(content)).toEqual(EXPECTED_CELLS);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = readTable(Buffer.from('Title\nName,Notes\nRex,"Two\nlines"\n\nBo,'));

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
  });

  it('matches the dog’s columns, not the client’s', () => {
    const text =
      'Client ID,Client Last Name,Patient #,Pet Name,D.O.B.,Weight (lbs),Spayed/Neutered\n1';

    expect(readTable(Buffer.from(text)).suggestedMatches).toEqual({
      ownerLabel: 1,
      practiceId: 2,
      name: 3,
      birthDate: 4,
      weight: 5,
      neutered: 6,
    });
  });

  it('reads 50,000 rows', () => {
    expect(readCells(`Name,Breed\n${'Rex,Pug\n'.repeat(50_000)}`)).toHaveLength(50_000);
  });

  it.each([
    ['is empty', ' \n'],
    ['has no rows below its headings', 'Name,Breed\n'],
    ['is not a CSV file', 'PK\x03\x04\x14\0\0\0'],
    ['Row 2 has a quotation mark that is never closed', 'Name,Breed\n"Rex,Pug\nBo,Pug'],
    ['limit of 50,000 rows', `Name,Breed\n${'Rex,Pug\n'.repeat(50_001)}`],
    ['limit of 20 MiB', new Uint8Array(20 * 1024 * 1024 + 1)],
  ])('refuses a file with the message "%s"', (expectedMessage, content) => {
    expect(() => readCells(content)).toThrow(expectedMessage);
  });
});
