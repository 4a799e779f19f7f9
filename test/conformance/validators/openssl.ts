import * as fs from 'node:fs';

import { readProgramOutput, runProgram } from './runProgram';

export interface CmsVerdict {
  message: string;
  /** Names such as "contentType", in the order of their encoding. */
  signedAttributes: string[];
}

/** Verifies the CMS signature that lies between the two `signedRanges` of a PDF. */
export function verifyCades(
  filePath: string,
  signedRanges: [number, number][],
  rootPath: string,
): CmsVerdict {
  const file = fs.readFileSync(filePath);
  const [gapStart, gapEnd] = [signedRanges[0]![1], signedRanges[1]![0]];
  const signature = Buffer.from(file.toString('latin1', gapStart + 1, gapEnd - 1), 'hex');
  const contentPath = `${filePath}.content`;
  fs.writeFileSync(
    contentPath,
    Buffer.concat(signedRanges.map((range) => file.subarray(...range))),
  );

  const command = ['cms', '-inform', 'DER'];
  const trust = ['-CAfile', rootPath, '-no-CApath', '-purpose', 'any'];
  const { stderr } = runProgram(
    'openssl',
    [...command, '-verify', '-cades', '-binary', '-content', contentPath, ...trust],
    signature,
  );
  fs.rmSync(contentPath);

  const dump = readProgramOutput(
    'openssl',
    [...command, '-cmsout', '-print'],
    signature,
  ).toString();
  const attributes = /\bsignedAttrs:(.*)signatureAlgorithm:/s.exec(dump)?.[1] ?? '';
  return {
    message: stderr.trim(),
    signedAttributes: Array.from(attributes.matchAll(/object: (\S+)/g), ([, name]) => name!),
  };
}
