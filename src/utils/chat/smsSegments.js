// The alphabets of 3GPP TS 23.038. An extension character takes two septets.
const GSM_BASIC = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
const GSM_EXTENSION = new Set('\f^{}\\[~]|€');

const GSM_7 = {
  singleCapacity: 160,
  concatenatedCapacity: 153,
  getSize: character => (GSM_EXTENSION.has(character) ? 2 : 1),
};
const UCS_2 = {
  singleCapacity: 70,
  concatenatedCapacity: 67,
  getSize: character => character.length,
};

const isGsmCharacter = character =>
  GSM_BASIC.has(character) || GSM_EXTENSION.has(character);

/** An escape sequence or a surrogate pair is never split between segments. */
const packSegments = (sizes, capacity) => {
  let segmentCount = 1;
  let remainingCount = capacity;
  for (const size of sizes) {
    if (size > remainingCount) {
      segmentCount += 1;
      remainingCount = capacity;
    }
    remainingCount -= size;
  }
  return {segmentCount, remainingCount};
};

/** Counts the SMS segments of `text`, and the room left in the last one. */
export const countSmsSegments = text => {
  const characters = Array.from(text);
  const encoding = characters.every(isGsmCharacter) ? GSM_7 : UCS_2;
  const sizes = characters.map(encoding.getSize);
  const single = packSegments(sizes, encoding.singleCapacity);
  return single.segmentCount === 1
    ? single
    : packSegments(sizes, encoding.concatenatedCapacity);
};
