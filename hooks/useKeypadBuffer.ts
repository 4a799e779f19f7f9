import { useEffect, useRef, useState } from 'react';

import { MAX_PIN_LENGTH } from '@/constants/limits';

/** Collects a PIN's digits as ASCII bytes, which unlike a string can be wiped. */
export function useKeypadBuffer() {
  const buffer = useRef({ bytes: new Uint8Array(MAX_PIN_LENGTH), length: 0 });
  const [state, setState] = useState({ length: 0, hasOverflowed: false });

  useEffect(() => () => void buffer.current.bytes.fill(0), []);

  function truncateDigits(length: number, hasOverflowed = false) {
    buffer.current.bytes.fill(0, length);
    buffer.current.length = length;
    setState({ length, hasOverflowed });
  }

  /** One digit too many clears the entry: a silently shortened PIN would cost a try. */
  function appendDigit(digit: string) {
    const { bytes, length } = buffer.current;
    if (length === MAX_PIN_LENGTH) return truncateDigits(0, true);
    bytes[length] = digit.charCodeAt(0);
    truncateDigits(length + 1, state.hasOverflowed);
  }

  /** Returns a copy that the caller must wipe, and clears the entry. */
  function takePin(): Uint8Array {
    const pin = buffer.current.bytes.slice(0, buffer.current.length);
    truncateDigits(0);
    return pin;
  }

  return {
    ...state,
    appendDigit,
    deleteDigit: () => truncateDigits(Math.max(buffer.current.length - 1, 0)),
    clearDigits: () => truncateDigits(0),
    takePin,
  };
}
