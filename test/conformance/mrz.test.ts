import { parseMrz } from '@/core/mrz/parseMrz';

import { describeWithVectors, readVectorText } from './cardVectors';

describeWithVectors('TD1 specimens', () => {
  test('each gives its document number and dates', () => {
    const { examples }: { examples: { lines: string[]; documentNumber: string }[] } = JSON.parse(
      readVectorText('mrz_td1.json'),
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
});
