import { useEffect, useEffectEvent } from 'react';

import type { TextCameraProps } from '@/services/interfaces';

import { MRZ_LINES } from '../simulator/card';
import { phoneSettings } from '../simulator/phone';
import { useStore } from '../simulator/store';
import { createNoisyFrames } from './noisyFrames';

const FRAME_INTERVAL_MS = 400;
const FRAMES = createNoisyFrames(MRZ_LINES);

function CardBack() {
  return (
    <svg viewBox="0 0 856 540" aria-hidden>
      <rect width="856" height="540" rx="32" fill="#d9dfe0" />
      <path d="M0 190C200 40 520 330 856 90V330H0Z" fill="#cbd6d4" />
      <rect y="330" width="856" height="178" fill="#eef0ee" />
      <rect x="56" y="120" width="130" height="104" rx="18" fill="#c9a94e" />
      <path d="M56 155h130M56 190h130M100 120v104M142 120v104" stroke="#96792b" strokeWidth="3" />
      <g fill="#27313a" fontFamily="sans-serif" fontSize="28">
        <text x="56" y="72" fontWeight="bold">
          CRNA GORA · TEST CARD
        </text>
        <text x="240" y="150" fontSize="20">
          Adresa / Address
        </text>
        <text x="240" y="190">
          Ulica slobode 1, Podgorica
        </text>
      </g>
      {MRZ_LINES.map((line, index) => (
        <text key={line} x="40" y={382 + 52 * index} textLength="776" className="camera-mrz">
          {line}
        </text>
      ))}
    </svg>
  );
}

/** Draws the back of the simulated card, and reports its text with the noise of real OCR. */
export function TextCamera({ isTorchOn, onText, onError }: TextCameraProps) {
  const { cameraScene } = useStore(phoneSettings);
  const reportText = useEffectEvent((text: string) => onText(text));
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    if (cameraScene === 'error') reportError();
    if (cameraScene !== 'card') return;
    let frameIndex = 0;
    const timer = setInterval(
      () => reportText(FRAMES[frameIndex++ % FRAMES.length] ?? ''),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [cameraScene]);

  return (
    <div className="camera" data-torch={isTorchOn}>
      {cameraScene === 'card' && <CardBack />}
    </div>
  );
}
