import { card } from '../simulator/card';
import { phoneSettings } from '../simulator/phone';
import { useStore } from '../simulator/store';
import { Section, SelectField, SwitchField } from './fields';

export function PhoneSection() {
  const settings = useStore(phoneSettings);
  const cardState = useStore(card);

  return (
    <Section title="Phone">
      <SelectField
        label="NFC"
        value={cardState.nfc}
        options={[
          ['on', 'On'],
          ['off', 'Off'],
          ['absent', 'No hardware'],
        ]}
        onChange={(nfc) => card.setState({ nfc })}
      />
      <SelectField
        label="Camera permission"
        value={settings.cameraPermission}
        options={[
          ['granted', 'Granted'],
          ['denied', 'Denied'],
          ['blocked', 'Denied for good'],
        ]}
        onChange={(cameraPermission) => phoneSettings.update({ cameraPermission })}
      />
      <SelectField
        label="Camera view"
        value={settings.cameraScene}
        options={[
          ['card', 'Back of the card'],
          ['empty', 'No card'],
          ['error', 'Camera error'],
        ]}
        onChange={(cameraScene) => phoneSettings.update({ cameraScene })}
      />
      <div className="frame-only">
        <SelectField
          label="Screen size"
          value={settings.frameSize}
          options={[
            ['regular', '390 × 844'],
            ['small', '320 × 568'],
          ]}
          onChange={(frameSize) => phoneSettings.update({ frameSize })}
        />
      </div>
      <SwitchField
        label="Device lock set up"
        value={settings.isLockEnrolled}
        onChange={(isLockEnrolled) => phoneSettings.update({ isLockEnrolled })}
      />
      <SwitchField
        label="Storage full"
        value={settings.isStorageFull}
        onChange={(isStorageFull) => phoneSettings.update({ isStorageFull })}
      />
    </Section>
  );
}
