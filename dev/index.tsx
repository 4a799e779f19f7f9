import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { RootProvider } from '@/providers/RootProvider';

import { PreviewShell } from './preview/components/PreviewShell';
import { defineBackButton } from './preview/standIns/backButton';
import { loadPreviewServices } from './preview/standIns/loadPreviewServices';
import { defineCurrentlyFocusedInput } from './preview/standIns/textInputState';

defineBackButton();
defineCurrentlyFocusedInput();
const servicesPromise = loadPreviewServices();

function App() {
  return <RootProvider services={use(servicesPromise)} />;
}

function Preview() {
  return (
    <PreviewShell>
      <Suspense>
        <App />
      </Suspense>
    </PreviewShell>
  );
}

registerRootComponent(Preview);
