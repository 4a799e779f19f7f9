import { DEFAULT_VARIANT } from '@/test/fakes/card/types';

import { card, cardSettings, readerState } from '../simulator/card';
import { CARD_VARIANTS } from '../simulator/cardVariants';
import { FORCED_ERROR_CODES } from '../simulator/forcedErrors';
import { useStore } from '../simulator/store';
import { Section, SelectField } from './fields';

const MAX_REMOVAL_SIGNATURE_COUNT = 5;

function createCountOptions(maxCount: number, zeroLabel: string) {
  return Array.from(
    { length: maxCount + 1 },
    (_, count) => [count, count === 0 ? zeroLabel : String(count)] as const,
  );
}

export function CardSection() {
  const state = useStore(card);
  const { variantName } = useStore(cardSettings);
  const { removalSignatureCount, forcedErrorCode } = useStore(readerState);

  return (
    <Section title="Card">
      <SelectField
        label="Generation"
        value={state.generation}
        options={[
          ['new', 'New (PACE)'],
          ['old', 'Old (BAC)'],
        ]}
        onChange={(generation) => card.setState({ generation })}
      />
      <SelectField
        label="Certificate"
        value={state.certificateState}
        options={[
          ['active', 'Active'],
          ['notActivated', 'Not activated'],
          ['expired', 'Expired'],
          ['notYetValid', 'Not yet valid'],
          ['missing', 'None'],
        ]}
        onChange={(certificateState) => card.setState({ certificateState })}
      />
      <SelectField
        label="PIN tries"
        value={state.pinTriesLeft}
        options={createCountOptions(DEFAULT_VARIANT.maxPinTries, 'Blocked')}
        onChange={(pinTriesLeft) => card.setState({ pinTriesLeft })}
      />
      <SelectField
        label="PUK tries"
        value={state.pukTriesLeft}
        options={createCountOptions(DEFAULT_VARIANT.maxPukTries, 'Blocked')}
        onChange={(pukTriesLeft) => card.setState({ pukTriesLeft })}
      />
      <SelectField
        label="Variant"
        value={variantName}
        options={Object.keys(CARD_VARIANTS).map((name) => [name, name] as const)}
        onChange={(name) => cardSettings.update({ variantName: name })}
      />
      <SelectField
        label="Remove after signature"
        value={removalSignatureCount}
        options={createCountOptions(MAX_REMOVAL_SIGNATURE_COUNT, 'Never')}
        onChange={(count) => readerState.update({ removalSignatureCount: count })}
      />
      <SelectField
        label="Next tap fails with"
        value={forcedErrorCode}
        options={[['none', 'Nothing'], ...FORCED_ERROR_CODES.map((code) => [code, code] as const)]}
        onChange={(code) => readerState.update({ forcedErrorCode: code })}
      />
    </Section>
  );
}
