import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseMrz } from '@/core/mrz/parseMrz';

const conformanceDirectory = process.env.CONFORMANCE_DIRECTORY ?? '';
const testWithVectors = conformanceDirectory ? test : test.skip;

testWithVectors('every TD1 specimen gives its document number and dates', () => {
  const vectorPath = path.join(conformanceDirectory, 'vectors', 'mrz_td1.json');
  const { examples }: { examples: { lines: string[]; documentNumber: string }[] } = JSON.parse(
    readFileSync(vectorPath, 'utf8'),
  );

  expect(examples).not.toHaveLength(0);
  for (const { lines, documentNumber } of examples) {
    expect(parseMrz(lines.join('\n'), new Date(2027, 0, 10))).toEqual({
      ok: true,
      accessKey: {
        kind: 'mrz',
        documentNumber,
        birthDate: lines[1]?.slice(0, 6),
        expiryDate: lines[1]?.slice(8, 14),
      },
    });
  }
});
