.preview-ui {
  color: var(--foreground);
  color-scheme: dark;
  font:
    13px/1.4 Sora_400Regular,
    system-ui,
    sans-serif;
}

.preview-ui h1,
.preview-ui h2 {
  margin: 0;
  font:
    17px/1.3 FunnelDisplay_700Bold,
    system-ui,
    sans-serif;
}

.preview-ui h1 {
  font-size: 28px;
}

.preview-ui p,
.preview-ui small,
.preview-ui dt {
  margin: 0;
  color: var(--secondary);
}

.preview-ui :focus-visible,
.preview-button:has(:focus-visible) {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}

.preview-ui .preview-button {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 22px;
  background: var(--raised);
  color: var(--foreground);
  font:
    13px Sora_600SemiBold,
    system-ui,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.preview-ui .preview-button:hover {
  filter: brightness(1.15);
}

.preview-ui .preview-button:active {
  opacity: 0.7;
}

.preview-ui .plain {
  background: none;
}

.preview-ui .destructive {
  color: var(--error);
}

.preview-ui .primary,
.preview-ui .panel-toggle[aria-expanded='true'],
.card-control[data-waiting='true'] .preview-button {
  background: var(--accent);
  color: var(--on-accent);
}

.simulator-header .preview-button {
  min-height: 32px;
  font-size: 12px;
}

.preview-button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.card-control[data-waiting='true'] {
  color: var(--accent);
}

@media (prefers-reduced-motion: no-preference) {
  .card-control[data-waiting='true'] .preview-button {
    animation: card-control-pulse 1.2s infinite;
  }
}

@keyframes card-control-pulse {
  from {
    box-shadow: 0 0 0 0 var(--accent);
  }
  to {
    box-shadow: 0 0 0 12px transparent;
  }
}

.panel-section {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.panel-section h2 {
  margin-bottom: 8px;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 42px;
}

.panel-row select {
  flex: none;
  width: 54%;
  height: 34px;
  padding: 0 6px;
  border: 1px solid var(--raised);
  border-radius: 10px;
  background: var(--input);
  color: inherit;
  font: inherit;
  font-size: 12px;
  text-overflow: ellipsis;
}

.panel-row [role='switch'] {
  appearance: none;
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle at 12px, var(--foreground) 8.5px, var(--outline) 9.5px);
  cursor: pointer;
}

.panel-row [role='switch']:checked {
  background: radial-gradient(circle at 30px, var(--on-accent) 8.5px, var(--accent) 9.5px);
}

.panel-buttons {
  display: grid;
  gap: 10px;
  margin-top: 14px;
}

.credentials {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px 12px;
  margin: 0;
}

.credentials dt {
  font-size: 11px;
}

.credentials dd {
  margin: 0;
  color: var(--accent);
  font:
    15px/1.4 ui-monospace,
    monospace;
  user-select: all;
}

.credentials-mrz {
  grid-column: span 2;
}

.credentials-mrz dd {
  font-size: 13px;
  white-space: pre;
}

.system-dialog {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: min(300px, 100%);
  padding: 20px 20px 10px;
  border-radius: 24px;
  background: var(--chip);
  box-shadow: 0 16px 48px #000;
  text-align: center;
}

.system-dialog p {
  margin-bottom: 8px;
}
