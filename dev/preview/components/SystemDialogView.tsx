import type { ReactNode } from 'react';

import { createSampleDocuments } from '../sampleDocuments';
import type { SystemDialog } from '../simulator/phone';
import { FileButton } from './fields';

interface DialogFrameProps {
  title: string;
  message: string;
  cancelLabel: string;
  onCancel(): void;
  children: ReactNode;
}

function DialogFrame({ title, message, cancelLabel, onCancel, children }: DialogFrameProps) {
  return (
    <div
      className="system-backdrop preview-ui"
      onKeyDown={(event) => event.key === 'Escape' && onCancel()}
    >
      <div className="system-dialog" role="dialog" aria-label={title}>
        <small>Simulated system dialog</small>
        <h2>{title}</h2>
        <p>{message}</p>
        {children}
        <button className="preview-button plain" onClick={onCancel}>
          {cancelLabel}
        </button>
      </div>
    </div>
  );
}

export function SystemDialogView({ dialog }: { dialog: SystemDialog }) {
  if (dialog.kind === 'confirmation') {
    return (
      <DialogFrame {...dialog} onCancel={() => dialog.resolve(false)}>
        <button autoFocus className="preview-button primary" onClick={() => dialog.resolve(true)}>
          {dialog.acceptLabel}
        </button>
      </DialogFrame>
    );
  }

  const { multiple, resolve } = dialog;
  return (
    <DialogFrame
      title="File picker"
      message="Files stay in this browser."
      cancelLabel="Cancel"
      onCancel={() => resolve([])}
    >
      <button
        autoFocus
        className="preview-button primary"
        onClick={() => void createSampleDocuments(multiple).then(resolve)}
      >
        {multiple ? 'Use three samples' : 'Use a sample document'}
      </button>
      <FileButton
        label={multiple ? 'Choose your own files' : 'Choose your own file'}
        multiple={multiple}
        onFiles={resolve}
      />
    </DialogFrame>
  );
}
