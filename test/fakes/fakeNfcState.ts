import type { NfcState } from '@/services/interfaces';

import type { FakeCard } from './FakeCard';

const NFC_STATES = { on: 'enabled', off: 'disabled', absent: 'unavailable' } as const;

/** The state of the reader that `card` simulates, as NfcAdapter reports it. */
export function getNfcState(card: FakeCard): NfcState {
  return NFC_STATES[card.getState().nfc];
}
