import { BaseStringBlock } from 'asn1js';
import type { RelativeDistinguishedNames } from 'pkijs';

import { OID } from './oids';

/** A national label, or a semantics identifier of ETSI EN 319 412-1 §5.1.3 such as "PNOME-". */
const NUMBER_LABEL = /\b(?:JMBG?|I[BD]|(?:PNO|IDC|PAS|TIN)[A-Z]{2})[\s:.-]*/;
/** Two or more digits, in groups or mixed with capitals as in a document number. */
const NUMBER = /(?:\b[A-Z]{1,3})?\d(?:[A-Z]*[\s./-]?\d)+(?:[A-Z]{1,2}(?=$|[\s,)\]]))?/;
const LABELLED_NUMBERS = new RegExp(`(?:${NUMBER_LABEL.source})?${NUMBER.source}`, 'g');
const EMPTY_BRACKETS = /[([]\s*[)\]]/g;
const OUTER_SEPARATORS = /^[\s,;:/|_#–-]+|[\s,;:/|_#–-]+$/g;

function removeNumbers(name: string): string {
  return name
    .replace(LABELLED_NUMBERS, ' ')
    .replace(EMPTY_BRACKETS, ' ')
    .replace(OUTER_SEPARATORS, '')
    .replace(/\s+/g, ' ');
}

function readAttribute(name: RelativeDistinguishedNames, oid: string): string {
  const values = name.typesAndValues.flatMap(({ type, value }) =>
    type === oid && value instanceof BaseStringBlock ? [value.getValue()] : [],
  );
  return removeNumbers(values.join(' ').normalize('NFC'));
}

/** Prefers givenName and surname, because issuers add numbers and key purposes to the commonName. */
export function formatSubjectName(subject: RelativeDistinguishedNames): string {
  const givenName = readAttribute(subject, OID.givenName);
  const surname = readAttribute(subject, OID.surname);
  if (givenName && surname) return `${givenName} ${surname}`;
  return readAttribute(subject, OID.commonName) || givenName || surname;
}
