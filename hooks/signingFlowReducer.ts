import type { AppError } from '@/core/errors';
import type { BatchResult, SignJob } from '@/services/signing/types';

export interface SigningFlowState {
  /** The latest outcome of each file that a tap has covered. */
  jobs: SignJob[];
  /** What stopped the last tap, or prevented it. */
  cardError?: AppError;
  /** Set while the PIN sheet is open. */
  pinEntry?: { isLastTryConfirmed: boolean };
}

export type SigningFlowEvent =
  | { type: 'pinOpened'; isLastTryConfirmed: boolean }
  | { type: 'pinClosed' }
  | { type: 'tapPrevented'; error: AppError }
  | { type: 'tapEnded'; result: BatchResult }
  | { type: 'failureDismissed' };

export const INITIAL_SIGNING_FLOW_STATE: SigningFlowState = { jobs: [] };

export function isSigned(job: SignJob): job is SignJob & { status: 'signed' } {
  return job.status === 'signed';
}

export function signingFlowReducer(
  state: SigningFlowState,
  event: SigningFlowEvent,
): SigningFlowState {
  switch (event.type) {
    case 'pinOpened':
      return { ...state, pinEntry: { isLastTryConfirmed: event.isLastTryConfirmed } };
    case 'pinClosed':
      return { ...state, pinEntry: undefined };
    case 'tapPrevented':
      return { ...state, cardError: event.error };
    case 'tapEnded':
      return {
        jobs: [...state.jobs.filter(isSigned), ...event.result.jobs],
        cardError: event.result.cardError,
      };
    case 'failureDismissed':
      // Once a file is signed the result stays, so that no file is signed twice.
      return state.jobs.some(isSigned) ? { jobs: state.jobs } : INITIAL_SIGNING_FLOW_STATE;
  }
}
