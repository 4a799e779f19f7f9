import { createSampleDocuments } from '../sampleDocuments';
import { simulateBackground } from '../simulator/phone';
import { resetPreview } from '../standIns/browserStorage';
import { sendIncomingFiles } from '../standIns/fileExchange';
import { FileButton, Section } from './fields';

/** `onEvent` lets the panel close, so that the effect on the app is visible. */
export function EventsSection({ onEvent }: { onEvent(): void }) {
  function sendFiles(files: File[]) {
    onEvent();
    sendIncomingFiles(files);
  }

  function startBackground() {
    onEvent();
    void simulateBackground();
  }

  function confirmReset() {
    if (confirm('Erase the signed documents and settings, and reset the card?')) {
      void resetPreview();
    }
  }

  return (
    <Section title="Events">
      <div className="panel-buttons">
        <button className="preview-button" onClick={startBackground}>
          Background for 2 minutes
        </button>
        <button
          className="preview-button"
          onClick={() => void createSampleDocuments(false).then(sendFiles)}
        >
          Open a sample with Tapija
        </button>
        <FileButton label="Open your files with Tapija" multiple onFiles={sendFiles} />
        <button className="preview-button destructive" onClick={confirmReset}>
          Reset app and card
        </button>
      </div>
    </Section>
  );
}
