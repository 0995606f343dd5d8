// Finds the frames of an MP3 file. Field names and tables follow ISO/IEC 11172-3 and 13818-3.

const MPEG_1_KILOBIT_RATES = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KILOBIT_RATES = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** By the header's version bits: MPEG 2.5, reserved, MPEG 2 and MPEG 1. */
const SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
const HEADER_BYTE_COUNT = 4;
const ID3_HEADER_BYTE_COUNT = 10;
/** Relative to the start of an `Info` tag, as LAME and FFmpeg write it. */
const ENCODER_NAME_OFFSET = 120;
const ENCODER_DELAY_OFFSET = 141;
const DECODER_DELAY_SAMPLES = 529;

export interface Mp3Frames {
  /** Each audio frame's byte offset, then the offset at which the last one ends. */
  offsets: ArrayLike<number>;
  /** Each frame's `global_gain`. At a constant bit rate it follows the level, in steps of 1.5 dB. */
  gains: ArrayLike<number>;
  frameMs: number;
  /** How much a player trims from the start of the whole file, as its `Info` tag instructs. */
  delayMs: number;
}

interface Frame {
  offset: number;
  endOffset: number;
  sideInfoOffset: number;
  isMpeg1: boolean;
  isMono: boolean;
  sampleRate: number;
  durationMs: number;
}

/** Returns null unless a whole Layer III frame starts at `offset`. */
function readFrame(bytes: Buffer, offset: number): Frame | null {
  if (offset + HEADER_BYTE_COUNT > bytes.length) return null;
  const header = bytes.readUInt32BE(offset);
  const isLayer3 = header >>> 21 === 0x7ff && ((header >>> 17) & 3) === 1;
  const versionBits = (header >>> 19) & 3;
  const isMpeg1 = versionBits === 3;
  const kilobitRate = (isMpeg1 ? MPEG_1_KILOBIT_RATES : MPEG_2_KILOBIT_RATES)[(header >>> 12) & 15];
  const sampleRate = SAMPLE_RATES[versionBits]?.[(header >>> 10) & 3];
  if (!isLayer3 || !kilobitRate || !sampleRate) return null;

  const sampleCount = isMpeg1 ? 1152 : 576;
  const paddingByteCount = (header >>> 9) & 1;
  const checksumByteCount = (header >>> 16) & 1 ? 0 : 2;
  const byteCount = Math.floor((sampleCount * kilobitRate * 1000) / (8 * sampleRate));
  const endOffset = offset + byteCount + paddingByteCount;
  if (endOffset > bytes.length) return null;
  return {
    offset,
    endOffset,
    sideInfoOffset: offset + HEADER_BYTE_COUNT + checksumByteCount,
    isMpeg1,
    isMono: ((header >>> 6) & 3) === 3,
    sampleRate,
    durationMs: (1000 * sampleCount) / sampleRate,
  };
}

/** Returns the first granule's `global_gain`, or 0 for a granule with no `big_values`. */
function readGain(bytes: Buffer, { sideInfoOffset, isMpeg1, isMono }: Frame): number {
  const readField = (bitOffset: number, bitCount: number) =>
    (bytes.readUInt32BE(sideInfoOffset + (bitOffset >> 3)) << (bitOffset & 7)) >>> (32 - bitCount);
  const [monoBitOffset, stereoBitOffset] = isMpeg1 ? [30, 32] : [21, 22];
  const bigValuesBitOffset = isMono ? monoBitOffset : stereoBitOffset;
  return readField(bigValuesBitOffset, 9) === 0 ? 0 : readField(bigValuesBitOffset + 9, 8);
}

/** Returns null for an audio frame. An encoder's `Info` or `Xing` frame holds no audio. */
function readInfoDelayMs(bytes: Buffer, frame: Frame): number | null {
  const text = bytes.toString('latin1', frame.offset, frame.endOffset);
  const tagOffset = text.search(/Info|Xing/);
  if (tagOffset < 0) return null;
  if (!/^(LAME|Lavc|Lavf)/.test(text.slice(tagOffset + ENCODER_NAME_OFFSET))) return 0;
  const encoderDelay = bytes.readUInt16BE(frame.offset + tagOffset + ENCODER_DELAY_OFFSET) >> 4;
  return (1000 * (encoderDelay + DECODER_DELAY_SAMPLES)) / frame.sampleRate;
}

function skipId3Tags(bytes: Buffer): number {
  let offset = 0;
  while (bytes.toString('latin1', offset, offset + 3) === 'ID3') {
    // The header ends with the tag's size, in four bytes of 7 bits.
    offset += ID3_HEADER_BYTE_COUNT;
    offset += bytes.subarray(offset - 4, offset).reduce((size, byte) => size * 128 + byte, 0);
  }
  return offset;
}

/** Padding can follow the tags, and can resemble one header, so two frames in a row are required. */
function findFirstFrame(bytes: Buffer): Frame {
  for (let offset = skipId3Tags(bytes); offset < bytes.length; offset++) {
    const frame = readFrame(bytes, offset);
    if (frame && readFrame(bytes, frame.endOffset)) return frame;
  }
  throw new Error('expected an MP3 file, but found no MP3 frames.');
}

/** Reads up to the first bytes that are not a frame, such as a trailing tag. */
export function readMp3Frames(bytes: Buffer): Mp3Frames {
  const firstFrame = findFirstFrame(bytes);
  const infoDelayMs = readInfoDelayMs(bytes, firstFrame);
  const audioOffset = infoDelayMs === null ? firstFrame.offset : firstFrame.endOffset;
  const offsets = [audioOffset];
  const gains: number[] = [];

  let frame = readFrame(bytes, audioOffset);
  while (frame?.sampleRate === firstFrame.sampleRate) {
    offsets.push(frame.endOffset);
    gains.push(readGain(bytes, frame));
    frame = readFrame(bytes, frame.endOffset);
  }
  return { offsets, gains, frameMs: firstFrame.durationMs, delayMs: infoDelayMs ?? 0 };
}
