import { CARD_RECONNECT_TIMEOUT_MS } from '@/constants/limits';
import { openCardSession, type CardSession } from '@/core/card/session';
import { addTraceNote, createCardTrace, type CardTrace } from '@/core/card/trace';
import { AppError, toAppError, type ErrorCode } from '@/core/errors';
import type { PlatformServices } from '@/services/interfaces';
import type { CardAccessService } from '@/services/storage/types';

import { createCancellableTransport, throwIfCancelled } from './cancellableTransport';
import type { CardProgress, TapOptions } from './types';

/** A connected card, valid until the operation that received it ends. */
export interface CardTap {
  session: CardSession;
  /** Throws cancelled once the signal is aborted, so that the next step does not start. */
  reportProgress(progress: CardProgress): void;
  /** After a tag loss: returns a session with whichever card answers in time, if any does. */
  reconnect(): Promise<CardSession | undefined>;
}

export interface TapRecord {
  trace: CardTrace;
  /** The error that ended the tap, if any. */
  error?: AppError;
}

export interface CardConnector {
  /**
   * Connects, opens the secure channel and runs `operation`. Whatever the outcome, the keys are
   * wiped and the connection is closed before it settles. Rejects with AppError.
   */
  runTap<Result>(
    options: TapOptions,
    operation: (tap: CardTap) => Promise<Result>,
  ): Promise<Result>;
  getLastTap(): TapRecord | undefined;
  clearLastTap(): void;
}

type Dependencies = Pick<PlatformServices, 'cardTransport' | 'cryptography'> & {
  cardAccess: CardAccessService;
};

/** What closing the transport can cause. Any other code tells the user something about the card. */
const CANCELLATION_EFFECTS: ErrorCode[] = [
  'cardRemoved',
  'communicationError',
  'timeout',
  'unexpected',
];

function toTapError(cause: unknown, signal: AbortSignal): AppError {
  const error = toAppError(cause);
  return signal.aborted && CANCELLATION_EFFECTS.includes(error.code)
    ? new AppError('cancelled', 'The signal was aborted', { cause })
    : error;
}

async function performTap<Result>(
  { cardTransport, cryptography, cardAccess }: Dependencies,
  record: TapRecord,
  options: TapOptions,
  operation: (tap: CardTap) => Promise<Result>,
): Promise<Result> {
  const { signal } = options;
  const { trace } = record;
  const transport = createCancellableTransport(cardTransport, signal);
  const sessions: CardSession[] = [];

  function reportProgress(progress: CardProgress): void {
    options.onProgress(progress);
    throwIfCancelled(signal);
    transport.setMessage(options.getProgressMessage(progress));
  }

  try {
    const accessKey = await cardAccess.getAccess();
    if (!accessKey) throw new AppError('accessMismatch', 'No card access data is saved');

    const openSession = async () => {
      const session = await openCardSession({
        transport,
        accessKey,
        trace,
        getRandomBytes: (length) => cryptography.getRandomBytes(length),
        throwIfCancelled: () => throwIfCancelled(signal),
      });
      sessions.push(session);
      return session;
    };
    const reconnect = async () => {
      addTraceNote(trace, 'Polling again after a tag loss');
      return (await transport.reconnect(CARD_RECONNECT_TIMEOUT_MS)) ? openSession() : undefined;
    };

    reportProgress({ step: 'connecting' });
    await transport.connect();
    reportProgress({ step: 'secureChannel' });
    return await operation({ session: await openSession(), reportProgress, reconnect });
  } catch (cause) {
    record.error = toTapError(cause, signal);
    throw record.error;
  } finally {
    for (const session of sessions) session.close();
    const { error } = record;
    const isFailure = error && error.code !== 'cancelled';
    await transport.close(isFailure ? options.getErrorMessage(error) : undefined);

    // The generation is only informative, so a failure to store it does not fail the operation.
    const [session] = sessions;
    if (session) await cardAccess.saveGeneration(session.generation).catch(() => undefined);
  }
}

export function createCardConnector(dependencies: Dependencies): CardConnector {
  let activeTap: { signal: AbortSignal; result: Promise<unknown> } | undefined;
  let lastTap: TapRecord | undefined;

  return {
    async runTap(options, operation) {
      // A cancelled tap is about to end. Queuing behind any other could send a wrong PIN twice.
      if (activeTap?.signal.aborted) await Promise.allSettled([activeTap.result]);
      if (activeTap) throw new AppError('unexpected', 'Another card operation is in progress');

      lastTap = { trace: createCardTrace() };
      const result = performTap(dependencies, lastTap, options, operation).finally(() => {
        activeTap = undefined;
      });
      activeTap = { signal: options.signal, result };
      return result;
    },
    getLastTap: () => lastTap,
    clearLastTap() {
      lastTap = undefined;
    },
  };
}
