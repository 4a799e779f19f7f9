import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { RootProvider } from '@/providers/RootProvider';

import { PreviewShell } from './preview/components/PreviewShell';
import { defineBackButton } from './preview/standIns/backButton';
import { loadPreviewServices } from './preview/standIns/loadPreviewServices';
import { defineCurrentlyFocusedInput } from './preview/standIns/textInputState';

defineBackButton();
defineCurrentlyFocusedInput();

void loadPreviewServices().then((services) =>
  registerRootComponent(() => (
    <PreviewShell>
      <RootProvider services={services} />
    </PreviewShell>
  )),
);
