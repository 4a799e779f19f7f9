/**
 * The diagnostics of one card operation. Only headers, lengths, status words, timings and protocol
 * parameters enter a trace: never a data field, a PKCS#15 label or a certificate.
 */
import { bytesToHex } from '@noble/hashes/utils.js';

import type { AppError } from '@/core/errors';

import { encodeHeader, formatHex, type Command, type Response } from './apdu';

export interface CardTrace {
  lines: string[];
}

export function createCardTrace(): CardTrace {
  return { lines: [] };
}

export function formatBytes(bytes: Uint8Array): string {
  return bytesToHex(bytes).toUpperCase();
}

export function addTraceNote(trace: CardTrace, note: string): void {
  trace.lines.push(`# ${note}`);
}

export async function traceExchange(
  trace: CardTrace,
  command: Command,
  exchange: () => Promise<Response>,
): Promise<Response> {
  // Even encrypted and padded, the length of a secret would narrow it down.
  const commandLength = command.hasSecret ? 'hidden' : (command.data?.length ?? 0);
  const startTime = Date.now();
  let outcome = 'no response';
  try {
    const response = await exchange();
    outcome = `${formatHex(response.status, 2)} length=${response.data.length}`;
    return response;
  } finally {
    const header = formatBytes(encodeHeader(command));
    trace.lines.push(`${header} Lc=${commandLength} -> ${outcome} ${Date.now() - startTime} ms`);
  }
}

/** `error` is the one that ended the operation, if any. */
export function formatCardTrace(
  trace: CardTrace,
  { appVersion, error }: { appVersion: string; error?: AppError },
): string {
  // The messages of other codes may come from a library or name a file.
  const reason = error?.code === 'unsupportedCard' ? ` (${error.message})` : '';
  return [
    'Tapija card diagnostics',
    `App version: ${appVersion}`,
    `Result: ${error ? error.code : 'success'}${reason}`,
    '',
    ...trace.lines,
    '',
  ].join('\n');
}
