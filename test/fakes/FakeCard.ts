import { randomBytes } from '@noble/hashes/utils.js';

import type { CardTransport } from '@/core/card/CardTransport';
import { AppError } from '@/core/errors';

import { createChip, type Chip } from './card/chip';
import { createMrzLines } from './card/ldsFiles';
import {
  DEFAULT_VARIANT,
  type FakeCardCredentials,
  type FakeCardLog,
  type FakeCardState,
  type FakeCardVariant,
} from './card/types';

export type { FakeCardCredentials, FakeCardState, FakeCardVariant };

interface ReaderOptions {
  /** The time that each APDU takes. */
  apduDelayMs?: number;
  /** As on iOS, `connect` gives up after this time. By default it polls until `close`. */
  pollingTimeoutMs?: number;
  /** As on iOS, `reconnect` polls again. By default it resolves false at once. */
  canReconnect?: boolean;
  /** Changes a response on its way to the phone. `apduIndex` is its index in `log.apdus`. */
  interceptResponse?(response: Uint8Array, apduIndex: number): Uint8Array;
}

export interface FakeCardOptions
  extends Partial<FakeCardState>, Partial<FakeCardVariant>, ReaderOptions {
  credentials: FakeCardCredentials;
}

/** It happens once. Indexes and counts start at the call of `scheduleRemoval`. */
export interface Removal {
  atApduIndex?: number;
  afterSignatureCount?: number;
  /** The card still executes the command, and only its response is lost. */
  isCommandExecuted?: boolean;
  /** Only the connection drops, as it does on iOS after 20 s. */
  staysPresent?: boolean;
}

/** A card at APDU level, together with the phone's reader. It runs in Node and in a browser. */
export class FakeCard implements CardTransport {
  readonly log: FakeCardLog = { apdus: [], commands: [], secrets: [], reads: [], signatures: [] };
  /** The texts that the system NFC sheet would have shown, in order. */
  readonly messages: string[] = [];
  /** The argument of the last `close`. */
  errorMessage: string | undefined;

  private readonly options: FakeCardOptions;
  private readonly state: FakeCardState;
  private readonly listeners = new Set<() => void>();
  private variant: FakeCardVariant;
  private snapshot: FakeCardState;
  private chip: Chip | undefined;
  private isOpen = false;
  private removal: Removal | undefined;
  private endPolling: ((outcome: 'present' | 'timeout' | 'cancelled') => void) | undefined;

  constructor(options: FakeCardOptions) {
    this.options = options;
    this.variant = { ...DEFAULT_VARIANT, ...options };
    this.state = {
      generation: options.generation ?? 'new',
      certificateState: options.certificateState ?? 'active',
      pin: options.pin ?? options.credentials.pin,
      pinTriesLeft: options.pinTriesLeft ?? this.variant.maxPinTries,
      pukTriesLeft: options.pukTriesLeft ?? this.variant.maxPukTries,
      isPresent: options.isPresent ?? true,
      nfc: options.nfc ?? 'on',
    };
    this.snapshot = { ...this.state };
  }

  /** Returns the same object until the state changes, as useSyncExternalStore needs. */
  getState = (): FakeCardState => this.snapshot;

  /** Calls `listener` after each change of state. Returns the function that unsubscribes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setState(changes: Partial<FakeCardState>): void {
    Object.assign(this.state, changes);
    if (this.isReachable()) this.endPolling?.('present');
    else this.chip = undefined;
    this.publishState();
  }

  /** Takes effect at the next connection. */
  setVariant(changes: Partial<FakeCardVariant>): void {
    this.variant = { ...this.variant, ...changes };
  }

  present(): void {
    this.setState({ isPresent: true });
  }

  remove(): void {
    this.setState({ isPresent: false });
  }

  /** Undefined cancels a removal that has not happened yet. */
  scheduleRemoval(removal: Removal | undefined): void {
    this.removal = removal && {
      ...removal,
      atApduIndex: this.log.apdus.length + (removal.atApduIndex ?? Infinity),
      afterSignatureCount: this.log.signatures.length + (removal.afterSignatureCount ?? Infinity),
    };
  }

  /** The three lines printed on the back of the card. */
  getMrzLines(): string[] {
    return createMrzLines(this.options.credentials);
  }

  async connect(): Promise<void> {
    if (this.state.nfc === 'absent') throw new AppError('nfcUnavailable', 'The phone has no NFC');
    if (this.state.nfc === 'off') throw new AppError('nfcDisabled', 'NFC is switched off');
    this.isOpen = true;
    const outcome = await this.pollForCard(this.options.pollingTimeoutMs);
    if (outcome !== 'present') throw new AppError(outcome, `Polling ended: ${outcome}`);
  }

  async reconnect(timeoutMs: number): Promise<boolean> {
    if (!this.options.canReconnect || !this.isOpen) return false;
    return (await this.pollForCard(timeoutMs)) === 'present';
  }

  async transceive(apdu: Uint8Array): Promise<Uint8Array> {
    const { apduDelayMs, interceptResponse } = this.options;
    if (apduDelayMs) await new Promise((resolve) => setTimeout(resolve, apduDelayMs));
    if (!this.isOpen) throw new AppError('cancelled', 'The reader is closed');
    const { chip } = this;
    if (!chip) throw new AppError('cardRemoved', 'No card is connected');

    const removal = this.takeDueRemoval(chip);
    const apduIndex = this.log.apdus.push(apdu.slice()) - 1;
    if (removal) {
      if (removal.isCommandExecuted) chip.processApdu(apdu);
      this.chip = undefined;
      this.setState({ isPresent: removal.staysPresent ?? false });
      throw new AppError('cardRemoved', `The card was removed at APDU ${apduIndex}`);
    }
    const response = chip.processApdu(apdu);
    this.publishState();
    return interceptResponse?.(response, apduIndex) ?? response;
  }

  setMessage(message: string): void {
    this.messages.push(message);
  }

  async close(errorMessage?: string): Promise<void> {
    this.errorMessage = errorMessage;
    this.isOpen = false;
    this.chip = undefined;
    this.endPolling?.('cancelled');
  }

  private isReachable(): boolean {
    return this.state.isPresent && this.state.nfc === 'on';
  }

  private pollForCard(timeoutMs: number | undefined) {
    this.endPolling?.('cancelled');
    return new Promise<'present' | 'timeout' | 'cancelled'>((resolve) => {
      const timer = timeoutMs && setTimeout(() => this.endPolling?.('timeout'), timeoutMs);
      this.endPolling = (outcome) => {
        clearTimeout(timer);
        this.endPolling = undefined;
        if (outcome === 'present') this.powerUp();
        resolve(outcome);
      };
      if (this.isReachable()) this.endPolling('present');
    });
  }

  private powerUp(): void {
    const { variant, state, log } = this;
    const getRandomBytes = variant.getRandomBytes ?? randomBytes;
    const { credentials } = this.options;
    this.chip = createChip({ credentials, variant, state, log, getRandomBytes });
  }

  private takeDueRemoval(chip: Chip): Removal | undefined {
    const { removal, log } = this;
    const isDue =
      log.apdus.length === removal?.atApduIndex ||
      (log.signatures.length === removal?.afterSignatureCount && !chip.hasPendingResponse());
    if (!isDue) return undefined;
    this.removal = undefined;
    return removal;
  }

  private publishState(): void {
    if (JSON.stringify(this.state) === JSON.stringify(this.snapshot)) return;
    this.snapshot = { ...this.state };
    for (const listener of this.listeners) listener();
  }
}
