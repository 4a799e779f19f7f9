import { Status, type Response } from '@/core/card/apdu';

export function respondWithStatus(status: number): Response {
  return { data: new Uint8Array(), status };
}

export function respondWithData(data: Uint8Array = new Uint8Array()): Response {
  return { data, status: Status.success };
}
