import { format } from 'date-fns/format';

import { fromMrzBirthDate, fromMrzExpiryDate } from '@/core/mrz/dates';

import { TEST_CREDENTIALS } from '../../testCredentials';
import { card, MRZ_LINES } from '../simulator/card';
import { useStore } from '../simulator/store';
import { Section } from './fields';

const DATE_FORMAT = 'dd.MM.yyyy';

export function CredentialsSection() {
  const { pin } = useStore(card);
  const { puk, activationCode, can, documentNumber, birthDate, expiryDate } = TEST_CREDENTIALS;
  const credentials = {
    PIN: pin,
    PUK: puk,
    'Activation code': activationCode,
    'Document number': documentNumber,
    'Birth date': format(fromMrzBirthDate(birthDate, new Date()), DATE_FORMAT),
    'Expiry date': format(fromMrzExpiryDate(expiryDate, new Date()), DATE_FORMAT),
    CAN: can,
  };

  return (
    <Section title="Test credentials">
      <dl className="credentials">
        {Object.entries(credentials).map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
        <div className="credentials-mrz">
          <dt>MRZ lines</dt>
          <dd>{MRZ_LINES.join('\n')}</dd>
        </div>
      </dl>
    </Section>
  );
}
