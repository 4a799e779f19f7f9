/** EF.DIR (ISO 7816-4 §12.2.1) and the object directory file (PKCS#15 v1.1 §6.2). */
import type { FileRange } from '../files';
import { Asn1Tag, filterValues, findUnsigned, findValue, parseTlvs } from '../tlv';

export interface FilePath extends FileRange {
  /** One or more file identifiers. */
  path: Uint8Array;
}

export interface ApplicationEntry {
  aid: Uint8Array;
  odfPath?: FilePath;
}

interface ObjectDirectory {
  privateKeys: FilePath[];
  certificates: FilePath[];
  authenticationObjects: FilePath[];
}

const APPLICATION_TEMPLATE_TAG = 0x61;
const AID_TAG = 0x4f;
const MAX_AID_LENGTH = 16;
const DISCRETIONARY_TEMPLATE_TAG = 0x73;
const PATH_LENGTH_TAG = 0x80;
const FILE_ID_LENGTH = 2;

const PRIVATE_KEYS_TAGS = [0xa0];
/** certificates, trustedCertificates and usefulCertificates. */
const CERTIFICATES_TAGS = [0xa4, 0xa5, 0xa6];
const AUTHENTICATION_OBJECTS_TAGS = [0xa8];

/** Parses the Path that is the first SEQUENCE of `parent`. */
export function findPath(parent: Uint8Array | undefined): FilePath | undefined {
  const fields = findValue(parent, Asn1Tag.sequence);
  const path = findValue(fields, Asn1Tag.octetString);
  if (!path || path.length < FILE_ID_LENGTH) return undefined;
  return {
    path,
    offset: findUnsigned(fields, Asn1Tag.integer),
    // Issuers write 0 for a file that is read whole.
    length: findUnsigned(fields, PATH_LENGTH_TAG) || undefined,
  };
}

export function parseApplicationDirectory(content: Uint8Array): ApplicationEntry[] {
  return filterValues(content, APPLICATION_TEMPLATE_TAG).flatMap((template) => {
    const aid = findValue(template, AID_TAG);
    if (!aid?.length || aid.length > MAX_AID_LENGTH) return [];
    // ChipDoc puts the paths directly in the application template.
    const odfPath = findPath(findValue(template, DISCRETIONARY_TEMPLATE_TAG) ?? template);
    return [{ aid, odfPath }];
  });
}

export function parseObjectDirectory(content: Uint8Array): ObjectDirectory {
  // Some cards wrap the entries in a SEQUENCE.
  const entries = parseTlvs(findValue(content, Asn1Tag.sequence) ?? content);
  const findPaths = (tags: number[]) =>
    entries.flatMap(({ tag, value }) => (tags.includes(tag) && findPath(value)) || []);
  return {
    privateKeys: findPaths(PRIVATE_KEYS_TAGS),
    certificates: findPaths(CERTIFICATES_TAGS),
    authenticationObjects: findPaths(AUTHENTICATION_OBJECTS_TAGS),
  };
}
