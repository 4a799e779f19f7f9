import { card, readerState } from '../simulator/card';
import { useStore } from '../simulator/store';

/** Presents or removes the card, and pulses while the app waits for it. */
export function CardControl() {
  const { isPolling } = useStore(readerState);
  const { isPresent } = useStore(card);
  const absentStatus = isPolling ? 'The app is waiting for the card' : 'The card is away';

  return (
    <div className="card-control" data-waiting={isPolling && !isPresent}>
      <span>{isPresent ? 'The card is on the phone' : absentStatus}</span>
      <button className="preview-button" onClick={() => card.setState({ isPresent: !isPresent })}>
        {isPresent ? 'Remove card' : 'Present card'}
      </button>
    </div>
  );
}
