const PRINTED_TEXT = 'CRNA GORA · TEST CARD\nAdresa / Address\nUlica slobode 1, Podgorica';

/** Returns the text that OCR might recognise in successive frames while the camera focuses. */
export function createNoisyFrames([upper = '', middle = '', name = '']: readonly string[]) {
  const frames = [
    ['CRNA G0RA'],
    [PRINTED_TEXT, upper.slice(0, 12), name.slice(4)],
    [PRINTED_TEXT, upper.replace(/\d/, 'X'), middle, name],
    [PRINTED_TEXT, upper.toLowerCase().replace(/</g, '«'), middle.replace(/(.{7})/g, '$1 '), name],
    [
      PRINTED_TEXT,
      upper.slice(0, 18),
      upper.slice(18),
      middle.replace(/0/g, 'O').replace(/1/g, 'I').replace(/<<</g, '<K<'),
      name,
    ],
  ];
  return frames.map((lines) => lines.join('\n'));
}
