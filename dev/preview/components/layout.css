/* A phone-sized window: a slim bar, and the app in all the rest. */
.preview {
  --bar-height: 44px;
  --page: #202022;
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column-reverse;
  background: var(--page);
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
  background: var(--background);
}

/* `contain` keeps the app's fixed and absolute layers inside its screen area. */
.phone-screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  contain: strict;
}

.simulator-header {
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--bar-height);
  padding: 0 8px;
}

.panel {
  position: absolute;
  inset: var(--bar-height) 0 0;
  z-index: 1;
  display: none;
  align-content: start;
  gap: 12px;
  padding: 4px 12px 12px;
  overflow-y: auto;
  background: var(--page);
}

.simulator[data-open='true'] .panel {
  display: grid;
}

.preview .frame-only {
  display: none;
}

.card-control {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  color: var(--secondary);
  font-size: 11px;
  line-height: 14px;
  text-align: right;
}

.system-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 20px;
  background: var(--backdrop);
}

.system-notice {
  position: absolute;
  inset: auto 0 0;
  padding: 24px;
  background: var(--disabled);
  text-align: center;
}

.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(circle, #6b5a48, #2b231c);
}

.camera[data-torch='true'] {
  filter: brightness(1.3);
}

.camera svg {
  width: 80%;
  transform: rotate(-1deg);
}

.camera-mrz {
  font: 40px monospace;
}

/* A wide window: a phone frame, and the panel beside it. */
@media (min-width: 800px) {
  .preview {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 40px;
    padding: 20px 24px;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100%);
    border-radius: 44px;
    box-shadow:
      0 0 0 8px #0b0b0b,
      0 0 0 10px #48484b,
      0 24px 64px #000;
  }

  .preview[data-frame='small'] .phone {
    width: 320px;
    height: min(568px, 100%);
    border-radius: 12px;
  }

  /* The cut-out and the home indicator. */
  .preview[data-frame='regular'] .phone::before,
  .preview[data-frame='regular'] .phone::after {
    content: '';
    position: absolute;
    z-index: 1;
    left: 50%;
    translate: -50%;
    border-radius: 16px;
    pointer-events: none;
  }

  .phone::before {
    top: 11px;
    width: 110px;
    height: 30px;
    background: #0b0b0b;
  }

  .phone::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: var(--outline);
  }

  /* react-native-safe-area-context measures the env() padding of a hidden element. */
  body:has([data-frame='regular']) > [style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }

  body:has([data-frame='small']) > [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }

  .simulator {
    display: flex;
    flex: 0 1 700px;
    flex-direction: column;
    gap: 12px;
    max-height: 100%;
  }

  .simulator-header {
    display: block;
    height: auto;
    padding: 0;
  }

  .preview .frame-only {
    display: block;
  }

  .preview .simulator .panel-toggle {
    display: none;
  }

  .card-control {
    justify-content: space-between;
    margin-top: 16px;
    padding: 14px 16px;
    border: 1px solid transparent;
    border-radius: 16px;
    background: var(--surface);
    font-size: 15px;
    line-height: 20px;
    text-align: left;
  }

  .card-control[data-waiting='true'] {
    border-color: var(--accent);
    background: var(--accent-tint);
  }

  .simulator .card-control .preview-button {
    min-height: 44px;
    padding: 0 24px;
    font-size: 14px;
  }

  .panel {
    position: static;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
    padding: 0;
  }
}
