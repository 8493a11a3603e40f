import { parseClinicCsv } from './clinicData';

describe('parseClinicCsv', () => {
  it.each([
    ['a header', 'file,site,grade\nrex.wav,mitral,3\n'],
    ['columns in another order', "Vet's grade,File name,Site\n3.0,rex.wav,mitral"],
    ['a sep line and mixed line ends', 'sep=;\r\n;;\nfile;site;grade\r\nrex.wav;mitral;3,0\n'],
    ['no header', 'rex.wav,mitral,3'],
    [
      'a byte order mark, semicolons and CRLF',
      '\ufeffFile;Site;Grade\r\nrex.wav;Mitral;3\r\n;;\r\n',
    ],
    ['quotes, spaces and blank lines', '\n"rex.wav" , mitral , 3/6\n\n'],
    ['tabs and a Roman grade', 'rex.wav\tmitral\tIII/VI'],
  ])('reads a file with %s', (_, csvText) => {
    expect(parseClinicCsv(csvText, '/clinic')).toMatchObject([
      { filePath: '/clinic/rex.wav', hasMurmur: true, grade: 3 },
    ]);
  });

  it('keeps a comma in a file name when the delimiter is a semicolon', () => {
    const [{ filePath }] = parseClinicCsv('Rex, left.wav;mitral;3', '/clinic');

    expect(filePath).toBe('/clinic/Rex, left.wav');
  });

  it('does not group recordings by a column other than dog', () => {
    const csvText = 'file,site,grade,vet\na.wav,mitral,4,Kim\nb.wav,mitral,0,Kim';

    expect(parseClinicCsv(csvText, '/clinic')[1].subjectGrade).toBe(0);
  });

  it('gives each recording of a dog the highest grade of that dog', () => {
    const csvText =
      'file,site,grade,dog\na.wav,mitral,4,Rex\nb.wav,aortic,0,rex\nc.wav,mitral,1,Bo';

    const recordings = parseClinicCsv(csvText, '/clinic');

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
    ['file,site,grade', /no rows/],
    ['', /no rows/],
  ])('rejects %j', (csvText, expectedMessage) => {
    expect(() => parseClinicCsv(csvText, '/clinic')).toThrow(expectedMessage);
  });
});
