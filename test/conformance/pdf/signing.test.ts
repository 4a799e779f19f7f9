import * as fs from 'node:fs';

import { SIGNATURE_BOX_SIZE } from '@/core/pdf/placement';
import { CORNERS, type Placement } from '@/core/pdf/types';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createEcKey, RSA_SIGNING_KEY } from '@/test/fakes/testKeys';
import { createPdf, createRepeatedPagePdf } from '@/test/fixtures/pdfs';
import { appendRevision } from '@/test/fixtures/pdfWriter';

import { verifyCades } from '../validators/openssl';
import { readPdfsigVerdicts } from '../validators/pdfsig';
import { readPageText } from '../validators/poppler';
import { readPyhankoVerdicts } from '../validators/pyhanko';
import { readProgramOutput } from '../validators/runProgram';
import {
  expectBoxAsPreviewed,
  expectEarlierVerdictsKept,
  expectNoNewQpdfWarning,
  expectValidSignature,
} from './expectations';
import { createWorkspace } from './workspace';

const ACCEPTED = { isIntact: true, isValid: true, isTrusted: true, areLaterChangesAllowed: true };

const workspace = createWorkspace();

function createCornerPlacement(corner: (typeof CORNERS)[number]): Placement {
  return { mode: 'corner', corner, page: 'first', ...SIGNATURE_BOX_SIZE };
}

describe.each(['new', 'old'] as const)('a card of the %s generation', (generation) => {
  it.each([
    ['RSA', RSA_SIGNING_KEY],
    ['ECDSA', createEcKey('P-256')],
  ])('makes a valid %s signature', async (_, signingKey) => {
    const inputPath = workspace.writeInput(createPdf());
    const outputPath = await workspace.signFile(inputPath, { card: { generation, signingKey } });

    expectValidSignature(workspace, outputPath);
    expect(readPyhankoVerdicts([outputPath], workspace.rootPath)).toMatchObject([[ACCEPTED]]);
  });
});

// NSS has no brainpool curves, so pdfsig cannot judge this signature.
it('makes a brainpool signature that openssl and pyHanko accept', async () => {
  const card = { signingKey: createEcKey('brainpoolP256r1') };
  const outputPath = await workspace.signFile(workspace.writeInput(createPdf()), { card });
  const { signedRanges } = readPdfsigVerdicts(outputPath, workspace.directory)[0]!;

  expect(verifyCades(outputPath, signedRanges, workspace.rootPath).message).toMatch(/successful/);
  expect(readPyhankoVerdicts([outputPath], workspace.rootPath)).toMatchObject([[ACCEPTED]]);
});

it.each(['disable', 'generate'])('signs a linearized file (object streams: %s)', async (mode) => {
  const originalPath = workspace.writeInput(createPdf({ pageCount: 40, fanOut: 5 }));
  const args = ['--linearize', `--object-streams=${mode}`, originalPath, '-'];
  const inputPath = workspace.writeInput(readProgramOutput('qpdf', args));
  const outputPath = await workspace.signFile(inputPath);

  expectValidSignature(workspace, outputPath);
  expectNoNewQpdfWarning({ inputPath, outputPath });
  expectBoxAsPreviewed({ inputPath, outputPath });
});

it('signs a file that lists a page twice', async () => {
  const inputPath = workspace.writeInput(createRepeatedPagePdf());
  const outputPath = await workspace.signFile(inputPath);

  expectValidSignature(workspace, outputPath);
  expectNoNewQpdfWarning({ inputPath, outputPath });
  expectBoxAsPreviewed({ inputPath, outputPath });
});

describe('a signed file', () => {
  it.each([
    ['an xref table', createPdf()],
    ['an xref stream', createPdf({ xref: 'stream' })],
    [
      'a direct form with an indirect /Fields and /Annots',
      createPdf({
        catalogEntries: '/AcroForm << /Fields 4 0 R >>',
        pageEntries: '/Annots 5 0 R',
        objects: { 4: '[]', 5: '[]' },
      }),
    ],
  ])('with %s takes two more signatures', async (_, file) => {
    let outputPath = await workspace.signFile(workspace.writeInput(file));
    for (const corner of ['TL', 'TR'] as const) {
      const inputPath = outputPath;
      outputPath = await workspace.signFile(inputPath, {
        placement: createCornerPlacement(corner),
      });

      expectValidSignature(workspace, outputPath);
      expectNoNewQpdfWarning({ inputPath, outputPath });
      expectEarlierVerdictsKept(workspace, { inputPath, outputPath });
    }

    expect(readPyhankoVerdicts([outputPath], workspace.rootPath)).toMatchObject([
      ['Signature1', 'Signature2', 'Signature3'].map((fieldName) => ({ fieldName, ...ACCEPTED })),
    ]);
  });
});

describe.each([0, 90, 180, 270])('a cropped page with /Rotate %i', (rotation) => {
  const pageEntries = `/CropBox [50 100 550 800] /Rotate ${rotation}`;
  const tapPlacement: Placement = { mode: 'tap', x: 200, y: 5, page: 1, ...SIGNATURE_BOX_SIZE };

  it('has the box where the preview shows it, in each corner and at a tap', async () => {
    const inputPath = workspace.writeInput(createPdf({ pageEntries }));
    for (const placement of [...CORNERS.map(createCornerPlacement), tapPlacement]) {
      const outputPath = await workspace.signFile(inputPath, { placement });

      expectBoxAsPreviewed({ inputPath, outputPath }, placement);
    }
  });
});

describe('the text of the box', () => {
  it.each([
    ['Đorđe Žarko', 'Šćepanović Śekić Źivković'],
    ['Ђорђе Љубиша', 'Петровић Његош'],
    ['Çlirim', 'Gjonbalaj Kërçeli'],
    ['Ana (Marija)', 'Back\\slash)'],
    ['Aleksandra Marija Jelisaveta Anastasija', 'Radulović Vukčević Petrović Njegoš'],
  ])('can be extracted for %s %s', async (givenNames, surname) => {
    const holder = { ...TEST_CREDENTIALS.holder, givenNames, surname };
    const card = { credentials: { ...TEST_CREDENTIALS, holder } };
    const text = readPageText(
      await workspace.signFile(workspace.writeInput(createPdf()), { card }),
      2,
    );

    expect(text).toContain(`Digitally signed by ${givenNames} ${surname} `);
    expect(text).toMatch(/\d{4}.*\d\d:\d\d.*[+-]\d\d:\d\d/);
    expect(text).not.toContain(holder.personalNumber);
  });
});

describe('the validators', () => {
  const createSignedBytes = async () =>
    fs.readFileSync(await workspace.signFile(workspace.writeInput(createPdf())));

  it('detect a changed byte', async () => {
    const bytes = await createSignedBytes();
    bytes.write('7', bytes.indexOf('(Page 1)') + '(Page '.length);

    expect(readPdfsigVerdicts(workspace.writeInput(bytes), workspace.directory)).toMatchObject([
      { signatureStatus: 'Digest Mismatch.' },
    ]);
  });

  it('detect page content that an update replaces', async () => {
    const bytes = appendRevision(await createSignedBytes(), { 21: { contents: 'BT ET' } });

    expect(readPyhankoVerdicts([workspace.writeInput(bytes)], workspace.rootPath)).toMatchObject([
      [{ isIntact: true, areLaterChangesAllowed: false }],
    ]);
  });
});
