/** An ISO-DEP connection to a card. Methods reject with AppError. */
export interface CardTransport {
  /**
   * Polls until a card is in the field. Rejects with nfcUnavailable, nfcDisabled, cancelled (the
   * system sheet was dismissed, or `close` was called) or timeout (the system ended polling).
   */
  connect(): Promise<void>;

  /** Returns the response data followed by SW1 and SW2. Rejects with cardRemoved or cancelled. */
  transceive(apdu: Uint8Array): Promise<Uint8Array>;

  /**
   * Polls again after a tag loss. Resolves false if no card answers within `timeoutMs`, and at once
   * on a platform that never drops a card by itself.
   */
  reconnect(timeoutMs: number): Promise<boolean>;

  /** Sets the text of the system NFC sheet, where there is one. May be called before `connect`. */
  setMessage(message: string): void;

  /** Ends polling or the connection; the system sheet shows `errorMessage`. Never rejects. */
  close(errorMessage?: string): Promise<void>;
}
