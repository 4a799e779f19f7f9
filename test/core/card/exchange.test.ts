import { hexToBytes } from '@noble/hashes/utils.js';

import { encodeCommand, type Command } from '@/core/card/apdu';
import { createPlainTransmit } from '@/core/card/exchange';
import { createCardTrace, formatBytes } from '@/core/card/trace';

import { createReplayTransport, type Exchange } from './replayTransport';

const READ: Command = { ins: 0xb0, p1: 0, p2: 0, le: 256 };

async function replayCommand(command: Command, exchanges: Exchange[]) {
  const transport = createReplayTransport(exchanges);
  const { data, status } = await createPlainTransmit(transport, createCardTrace())(command);
  expect(transport.remainingExchanges).toEqual([]);
  return formatBytes(data) + status.toString(16).toUpperCase();
}

test.each<[Partial<Command>, string]>([
  [{}, '00A40102'],
  [{ le: 256 }, '00A4010200'],
  [{ data: hexToBytes('AABB') }, '00A4010202AABB'],
  [{ cla: 0x10, data: hexToBytes('AABB'), le: 4 }, '10A4010202AABB04'],
])('encodes the command %j', (fields, expected) => {
  expect(formatBytes(encodeCommand({ ins: 0xa4, p1: 1, p2: 2, ...fields }))).toBe(expected);
});

test('refuses data that needs an extended APDU', () => {
  expect(() => encodeCommand({ ...READ, data: new Uint8Array(256) })).toThrow('256 bytes');
});

test('joins the parts that 61xx announces', async () => {
  const exchanges = [
    { command: '00B0000000', response: '016100' },
    { command: '00C0000000', response: '026101' },
    { command: '00C0000001', response: '039000' },
  ];
  expect(await replayCommand(READ, exchanges)).toBe('0102039000');
});

test('gives up on a card that announces more data for ever', async () => {
  const transport = { transceive: async () => hexToBytes('6101') };
  const response = createPlainTransmit(transport, createCardTrace())(READ);
  await expect(response).rejects.toMatchObject({ code: 'communicationError' });
});

test('repeats a command once with the Le of 6Cxx', async () => {
  const exchanges = [
    { command: '00B0000000', response: '6C02' },
    { command: '00B0000002', response: '6C01' },
  ];
  expect(await replayCommand(READ, exchanges)).toBe('6C01');
});

test('does not repeat a command with a secret on 6Cxx', async () => {
  const exchanges = [{ command: '00B0000000', response: '6C02' }];
  expect(await replayCommand({ ...READ, hasSecret: true }, exchanges)).toBe('6C02');
});
