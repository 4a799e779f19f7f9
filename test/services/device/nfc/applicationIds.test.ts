import { hex } from '@scure/base';

import appConfig from '@/app.json';
import { ICAO_AID, KNOWN_PKCS15_AIDS, ROOT_AID } from '@/core/card/profile';

it('lists every AID of the card profile in the app config, since iOS refuses any other', () => {
  const aids = [ROOT_AID, ...KNOWN_PKCS15_AIDS, ICAO_AID];
  expect(appConfig.expo.plugins).toContainEqual([
    'react-native-nfc-manager',
    expect.objectContaining({
      selectIdentifiers: aids.map((aid) => hex.encode(aid).toUpperCase()),
    }),
  ]);
});
