/** Parses files captured from real cards, the ICAO examples and the Ministry's CA certificates. */
import { X509Certificate } from 'node:crypto';

import { hexToBytes } from '@noble/hashes/utils.js';

import { readObjectFile } from '@/core/card/files';
import { parseMrzGroup, parsePersonalDetails } from '@/core/card/lds/dataGroups';
import { findPuk, selectPin } from '@/core/card/pin/references';
import { parseCounterObject, parseLifeCycle } from '@/core/card/pin/tryCounter';
import {
  parseApplicationDirectory,
  parseObjectDirectory,
  type FilePath,
} from '@/core/card/pkcs15/directory';
import {
  parseAuthenticationObjects,
  parseCertificateObjects,
  parsePrivateKeys,
} from '@/core/card/pkcs15/objects';
import { GENERIC_AID, isCanEntry, ROOT_AID } from '@/core/card/profile';
import { findValue, parseTlvs } from '@/core/card/tlv';
import { createCardTrace, formatBytes } from '@/core/card/trace';
import { parseCertificate } from '@/core/cms/certificate';

import { describeWithVectors, readVector, readVectorText } from './cardVectors';

interface Dump {
  file: string;
  card: string;
  hex: string;
}

const readDumps = () => readVector<{ dumps: Dump[] }>('pkcs15_dumps.json').dumps;

/** With the zero padding that the files have on a card. */
function readDump(file: string, card = ''): Uint8Array {
  const dump = readDumps().find((entry) => entry.file === file && entry.card.includes(card));
  if (!dump) throw new Error(`No dump has file ${file} and card ${card}`);
  return hexToBytes(dump.hex + '00'.repeat(16));
}

function formatPaths(paths: FilePath[]): string[] {
  return paths.map(({ path }) => formatBytes(path));
}

describeWithVectors('the PKCS#15 dumps', () => {
  test('each one is a list of complete TLV objects', () => {
    const dumps = readDumps();
    const encodings = dumps.map(({ hex }) =>
      parseTlvs(hexToBytes(hex))
        .map(({ encoding }) => formatBytes(encoding))
        .join(''),
    );
    expect(encodings).toEqual(dumps.map(({ hex }) => hex));
  });

  test('the EF.DIR of ChipDoc gives the Generic application and its ODF', () => {
    expect(parseApplicationDirectory(readDump('EF.DIR', 'ChipDoc'))).toEqual([
      { aid: GENERIC_AID, odfPath: { path: hexToBytes('5031') } },
    ]);
  });

  test('an EF.DIR without an ODF path gives the AID alone', () => {
    expect(parseApplicationDirectory(readDump('EF.DIR', 'Italian'))).toEqual([
      { aid: hexToBytes('A000000073') },
    ]);
  });

  test('an FCP gives its life cycle', () => {
    expect(parseLifeCycle(readDump('FCP of EF.DIR'))).toBe(0x05);
  });

  test('the EF.ATR of an IAS-ECC card names the root AID of the profile', () => {
    expect(findValue(readDump('EF.ATR'), 0x4f)).toEqual(ROOT_AID);
  });

  test.each([
    ['PKCS#15', ['3F0050154401'], ['3F0050154441', '3F0050154451'], ['3F0050154481']],
    ['CIA_ESIGN', ['4400'], ['4404'], ['4408']],
  ])('the ODF of STARCOS %s gives its directory files', (card, ...expectedPaths) => {
    const directory = parseObjectDirectory(readDump('ODF', card));
    const { privateKeys, certificates, authenticationObjects } = directory;
    expect([privateKeys, certificates, authenticationObjects].map(formatPaths)).toEqual(
      expectedPaths,
    );
  });

  test('the CDF gives its IDs and paths', () => {
    expect(parseCertificateObjects(readDump('CDF'))).toEqual([
      { id: '55', path: { path: hexToBytes('3407') } },
      { id: '56', path: { path: hexToBytes('3408') } },
    ]);
  });

  test('the PrKDF gives an EC key with user consent', () => {
    expect(parsePrivateKeys(readDump('PrKDF'))).toMatchObject([
      { type: 'ec', authId: '06', reference: 0x47, needsUserConsent: true },
    ]);
  });

  describe('the AODF', () => {
    const readObjects = () => parseAuthenticationObjects(readDump('AODF'));

    test('gives each reference, and only 02 is the CAN', () => {
      const pins = readObjects().filter((object) => object.kind === 'pin');
      expect(pins.map((pin) => [pin.reference, pin.minLength, isCanEntry(pin)])).toEqual([
        [0x02, 4, true],
        [0x86, 6, false],
        [0x93, 8, false],
        [0x92, 6, false],
      ]);
    });

    test.each([
      ['06', 0x86],
      ['22', 0x92],
    ])(
      'leads from authId %s to its PIN, and to the PUK that has only soPin',
      (authId, reference) => {
        const objects = readObjects();
        const pin = selectPin(objects, authId);
        expect([pin.reference, findPuk(objects, pin)?.reference]).toEqual([reference, 0x93]);
      },
    );

    test('gives no PIN for an unmatched authId, because it has two', () => {
      expect(() => selectPin(readObjects(), '7E')).toThrow('no single PIN');
    });
  });

  test.each([
    ['PIN DOCP (GET DATA)', 3],
    ['PUK DOCP (GET DATA)', 5],
  ])('%s gives %i tries', (file, count) => {
    expect(parseCounterObject(readDump(file))).toEqual({ triesLeft: count, maxTries: count });
  });
});

describeWithVectors('the LDS examples of ICAO 9303-10', () => {
  function readLdsFile(name: string): Uint8Array {
    const { files } = readVector<{ files: Record<string, string> }>('icao_9303_10_lds.json');
    return hexToBytes(files[name] ?? '');
  }

  test('EF.COM is read by its TLV length, and lists DG1 and DG2', async () => {
    const data = Uint8Array.of(...readLdsFile('EF.COM'), 0x55, 0x55);
    const reader = { transmit: async () => ({ data, status: 0x9000 }), trace: createCardTrace() };
    const { content } = await readObjectFile(reader, hexToBytes('011E'));
    expect(findValue(content, 0x60, 0x5c)).toEqual(Uint8Array.of(0x61, 0x75));
  });

  test('DG1 gives the holder and the document', () => {
    expect(parseMrzGroup(readLdsFile('DG1 (TD2)'))).toEqual({
      surname: 'ERIKSSON',
      givenNames: 'ANNA MARIA',
      documentNumber: 'D23145890',
      birthDate: '740812',
      expiryDate: '120415',
    });
  });

  test('DG11 gives the name', () => {
    expect(parsePersonalDetails(readLdsFile('DG11'))).toEqual({
      surname: 'SMITH',
      givenNames: 'JOHN J',
    });
  });
});

describeWithVectors("the Ministry's CA certificates", () => {
  test('CA1 names the root as its issuer, as the chain of a card needs', () => {
    const [root, intermediate] = ['mne_eid_root_ca.pem', 'mne_eid_ca1.pem'].map((fileName) =>
      parseCertificate(Uint8Array.from(new X509Certificate(readVectorText(fileName)).raw)),
    );
    const authority = { isCa: true, issuerDer: root?.subjectDer, hasNonRepudiation: false };
    expect([root, intermediate]).toMatchObject([
      { ...authority, subjectName: 'MNE eID Root CA' },
      { ...authority, subjectName: 'MNE eID CA1', publicKey: { modulusLength: 384 } },
    ]);
  });
});
