import { Inflate } from 'pako';
import { decodePDFRawStream, PDFName, PDFRawStream } from 'pdf-lib/cjs/core';

import { joinBytes } from '../bytes';
import { decodeCached } from './decodeCache';
import { findKeyword, type IndirectObject, type PdfData, readText } from './fileAccess';
import { type Budget, createDamagedError, spendBudget } from './limits';
import { getItems, getNumber, getValue, resolveDictionary, type Resolver } from './lookup';
import { reversePredictor } from './predictor';
import { EMPTY_CONTEXT, LazyDictionary } from './values';

const FILTER_CHUNK_SIZE = 16_384;
const ZLIB_HEADER_SIZE = 2;
const STREAM_END_WINDOW_SIZE = 32;

export interface DecodedStream {
  dictionary: LazyDictionary;
  bytes: Uint8Array;
}

type ChunkListener = (chunk: Uint8Array) => void;

/**
 * pdf-lib's FlateStream decodes a block of any size in one call, so it cannot be stopped at a
 * limit. Raw mode skips the Adler-32 checksum, which viewers ignore too.
 */
function inflateChunks(input: Uint8Array, onChunk: ChunkListener): void {
  const inflater = new Inflate({ raw: true, chunkSize: FILTER_CHUNK_SIZE });
  inflater.onData = (chunk) => onChunk(chunk as Uint8Array);
  inflater.push(input.subarray(ZLIB_HEADER_SIZE), true);
  if (inflater.err) throw createDamagedError(`Invalid Flate stream: ${inflater.msg}`);
}

function decodeChunks(stream: PDFRawStream, onChunk: ChunkListener): void {
  const decoder = decodePDFRawStream(stream);
  while (decoder.peekByte() >= 0) onChunk(decoder.getBytes(FILTER_CHUNK_SIZE) as Uint8Array);
}

function applyFilter(input: Uint8Array, filter: PDFName, earlyChange: number, budget: Budget) {
  const chunks: Uint8Array[] = [];
  const addChunk = (chunk: Uint8Array) => {
    spendBudget(budget, 'decodedByteCount', chunk.length);
    chunks.push(chunk);
  };
  if (filter === PDFName.FlateDecode) {
    inflateChunks(input, addChunk);
  } else {
    const settings = { Filter: filter, DecodeParms: { EarlyChange: earlyChange } };
    decodeChunks(PDFRawStream.of(EMPTY_CONTEXT.obj(settings), input), addChunk);
  }
  return joinBytes(chunks);
}

/** /Filter and /DecodeParms are each one value or an array. */
function getFilterItems(resolver: Resolver, dictionary: LazyDictionary, key: string) {
  const value = getValue(resolver, dictionary, key);
  const isSingle = value instanceof PDFName || value instanceof LazyDictionary;
  return isSingle ? [value] : getItems(resolver, dictionary, key);
}

/** Falls back to a search for `endstream` if `declaredLength` is wrong. */
export function findStreamLength(data: PdfData, offset: number, declaredLength = -1): number {
  const isCorrect =
    Number.isInteger(declaredLength) &&
    declaredLength >= 0 &&
    /^\s*endstream/.test(readText(data, offset + declaredLength, STREAM_END_WINDOW_SIZE));
  return isCorrect ? declaredLength : findKeyword(data, offset, 'endstream') - offset;
}

export function readStream(
  data: PdfData,
  resolver: Resolver,
  { objectNumber, value: dictionary, isStream, endOffset }: IndirectObject,
): DecodedStream {
  if (!(dictionary instanceof LazyDictionary) || !isStream) {
    throw createDamagedError(`Object ${objectNumber} is not a stream`);
  }
  const length = findStreamLength(data, endOffset, getNumber(resolver, dictionary, 'Length'));
  spendBudget(data.budget, 'scannedByteCount', length);
  let bytes = data.read(endOffset, length);

  const parameterItems = getFilterItems(resolver, dictionary, 'DecodeParms');
  getFilterItems(resolver, dictionary, 'Filter').forEach((item, index) => {
    const filter = resolver.resolve(item);
    if (!(filter instanceof PDFName)) {
      throw createDamagedError(`Filter ${index} of object ${objectNumber} is not a name`);
    }
    const parameters = resolveDictionary(resolver, parameterItems[index]);
    const getParameter = (key: string) => getNumber(resolver, parameters, key);
    const settings = {
      filterName: filter.asString(),
      earlyChange: getParameter('EarlyChange') ?? 1,
      predictor: getParameter('Predictor') ?? 1,
      columnCount: getParameter('Columns') ?? 1,
      colorCount: getParameter('Colors') ?? 1,
      bitsPerComponent: getParameter('BitsPerComponent') ?? 8,
    };
    bytes = decodeCached(bytes, JSON.stringify(settings), data.budget, (input) =>
      reversePredictor(applyFilter(input, filter, settings.earlyChange, data.budget), settings),
    );
  });
  return { dictionary, bytes };
}
