import { CARD_DISCOVERY_TIMEOUT_MS } from '@/constants/limits';
import type { CardTransport } from '@/core/card/CardTransport';
import { AppError } from '@/core/errors';

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The signal was aborted');
}

/**
 * Wraps `transport` for one tap. Aborting `signal` closes it and refuses further commands, but a
 * response that still arrives is returned, because it may be a verdict or a signature. `connect`
 * rejects with timeout after CARD_DISCOVERY_TIMEOUT_MS. Only the first `close` has an effect.
 */
export function createCancellableTransport(
  transport: CardTransport,
  signal: AbortSignal,
): CardTransport {
  let closing: Promise<void> | undefined;

  function close(errorMessage?: string): Promise<void> {
    signal.removeEventListener('abort', handleAbort);
    closing ??= transport.close(errorMessage);
    return closing;
  }

  function handleAbort(): void {
    void close();
  }

  signal.addEventListener('abort', handleAbort);

  return {
    async connect() {
      throwIfCancelled(signal);
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<never>((_, reject) => {
        const message = `No card within ${CARD_DISCOVERY_TIMEOUT_MS} ms`;
        timer = setTimeout(
          () => reject(new AppError('timeout', message)),
          CARD_DISCOVERY_TIMEOUT_MS,
        );
      });
      await Promise.race([transport.connect(), timeout]).finally(() => clearTimeout(timer));
    },
    async transceive(apdu) {
      throwIfCancelled(signal);
      return transport.transceive(apdu);
    },
    async reconnect(timeoutMs) {
      throwIfCancelled(signal);
      return transport.reconnect(timeoutMs);
    },
    setMessage: (message) => transport.setMessage(message),
    close,
  };
}
