import { useState, type ReactNode } from 'react';

import { COLORS } from '@/constants/theme';

import { phoneSettings, phoneState } from '../simulator/phone';
import { useStore } from '../simulator/store';
import { CardControl } from './CardControl';
import { CardSection } from './CardSection';
import { CredentialsSection } from './CredentialsSection';
import { EventsSection } from './EventsSection';
import { PhoneSection } from './PhoneSection';
import { SystemDialogView } from './SystemDialogView';

import './layout.css';
import './controls.css';

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(COLORS).map(([name, color]) => [`--${name}`, color]),
);

function SystemOverlay() {
  const { dialog, isInBackground } = useStore(phoneState);
  return (
    <>
      {dialog && <SystemDialogView dialog={dialog} />}
      {isInBackground && <div className="system-notice preview-ui">2 minutes later…</div>}
    </>
  );
}

/** Puts the app in its screen area, with the simulator beside it or, on a phone, above it. */
export function PreviewShell({ children }: { children: ReactNode }) {
  const { frameSize } = useStore(phoneSettings);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <div className="preview" data-frame={frameSize} style={COLOR_VARIABLES}>
      <div className="phone">
        <div className="phone-screen" data-testid="app-screen">
          {children}
        </div>
        <SystemOverlay />
      </div>
      <aside className="simulator preview-ui" aria-label="Simulator" data-open={isPanelOpen}>
        <header className="simulator-header">
          <h1 className="frame-only">Simulator</h1>
          <p className="frame-only">Stands in for the ID card and the phone.</p>
          <button
            className="preview-button panel-toggle"
            aria-expanded={isPanelOpen}
            onClick={() => setIsPanelOpen(!isPanelOpen)}
          >
            Simulator
          </button>
          <CardControl />
        </header>
        <div className="panel">
          <CredentialsSection />
          <CardSection />
          <PhoneSection />
          <EventsSection onEvent={() => setIsPanelOpen(false)} />
        </div>
      </aside>
    </div>
  );
}
