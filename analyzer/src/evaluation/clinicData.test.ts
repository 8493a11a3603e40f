import { parseClinicCsv } from './clinicData';

const parseText = (csvText, encoding) => parseClinicCsv(Buffer.from(csvText, encoding), '/clinic');

describe('parseClinicCsv', () => {
  it.each([
    ['a header', 'file,site,grade\nrex.wav,mitral,3\n'],
    ['columns in another order', "Vet's grade,File name,Site\n3.0,rex.wav,mitral"],
    ['a sep line and mixed line ends', 'sep=;\r\n;;\nfile;site;grade\r\nrex.wav;mitral;3,0\n'],
    ['a title row', 'Grades, January\n\nfile;site;grade\nrex.wav;mitral;3'],
    ['no header', 'rex.wav,mitral,3'],
    [
      'a byte order mark, semicolons and CRLF',
      '\ufeffFile;Site;Grade\r\nrex.wav;Mitral;3\r\n;;\r\n',
    ],
    ['quotes, spaces and blank lines', '\n"rex.wav" , mitral , 3/6\n\n'],
    ['tabs and a Roman grade', 'rex.wav\tmitral\tIII/VI'],
  ])('reads a file with %s', (_, csvText) => {
    expect(parseText(csvText)).toMatchObject([
      { filePath: '/clinic/rex.wav', hasMurmur: true, grade: 3 },
    ]);
  });

  it('keeps a comma in a file name when the delimiter is a semicolon', () => {
    const [{ filePath }] = parseText('Rex, left.wav;mitral;3');

    expect(filePath).toBe('/clinic/Rex, left.wav');
  });

  it('does not group recordings by a column other than dog', () => {
    const csvText = 'file,site,grade,vet\na.wav,mitral,4,Kim\nb.wav,mitral,0,Kim';

    expect(parseText(csvText)[1].subjectGrade).toBe(0);
  });

  it.each([
    '',
    'file,site,grade\n',
    'file,site,grade,\n',
    'File,Site,Grade,Dog name\n',
    'file,site,grade,patient\n',
    'file,site,grade,Pet_ID\n',
    'file,site,grade,name\n',
  ])('groups by the fourth column under the header %j', (header) => {
    const recordings = parseText(`${header}a.m4a,mitral,4,Rex\nb.m4a,aortic,0,Rex`);

    expect(recordings[1].subjectGrade).toBe(4);
  });

  it('groups by the id when two dogs share a name', () => {
    const csvText = 'Dog name,Patient ID,file,site,grade\nBo,1,a.wav,mitral,4\nBo,2,b.wav,mitral,0';

    expect(parseText(csvText)[1].subjectGrade).toBe(0);
  });

  it('reads UTF-16 with a byte order mark', () => {
    expect(parseText('\ufeffZoë.wav\tmitral\t3', 'utf16le')[0].filePath).toBe('/clinic/Zoë.wav');
  });

  it('names the encoding of a Windows-1252 file as the cause', () => {
    expect(() => parseText('a.wav,mitral,1\nZoë.wav,mitral,3', 'latin1')).toThrow(/Row 2: .*UTF-8/);
  });

  it('ignores the encoding of a column that it does not use', () => {
    expect(parseText('file,site,grade,vet\na.wav,mitral,1,Zoë', 'latin1')).toHaveLength(1);
  });

  it('gives each recording of a dog the highest grade of that dog', () => {
    const csvText =
      'file,site,grade,dog\na.wav,mitral,4,Rex\nb.wav,aortic,0,rex\nc.wav,mitral,1,Bo';

    const recordings = parseText(csvText);

    expect(recordings.map(({ subjectGrade }) => subjectGrade)).toEqual([4, 4, 1]);
  });

  it.each([
    ['a.wav,mitral,1\nb.wav,mitral,7', /Row 2: grade .* received "7"/],
    ['a.wav,mitral,', /Row 1: grade .* received ""/],
    ['a.wav,mitral,2-3', /Row 1: grade .* received "2-3"/],
    ['a.wav,apex,1', /Row 1: site .* received "apex"/],
    ['a.wav,MV,2-3', /Row 1: site .* received "MV"/],
    ['a.wav,mitral,1\n./a.wav,mitral,1', /Row 2: file .* unique/],
    ['file,site\na.wav,mitral', /one grade column/],
    ['file,site,grade,dog,patient\na.wav,mitral,1,a,b', /one dog column/],
    ['a.wav,mitral,1,Rex,Kim', /Row 1: column 5 .* header/],
    ['file,site,grade', /no rows/],
    ['', /no rows/],
    ['PK\x03\x04,"', /ZIP archive or a workbook/],
  ])('rejects %j', (csvText, expectedMessage) => {
    expect(() => parseText(csvText)).toThrow(expectedMessage);
  });
});
