// Synthesises an MP3 with a soft tick at each word's start, from one silent and one audible frame.
import { createAudioIndex } from '../../content/recitations/audioIndex';
import { type AyahTiming, getDurationMs, type SurahTimeline } from '../../src/quran/timeline';
import type { Recording } from '../../src/quran/timelineRecording';

/** MPEG-2 Layer III, 8 kbit/s, 24 kHz, mono. The constant bit rate makes seeking exact. */
const FRAME_HEADER = 0xfff314c0;
const FRAME_BYTE_COUNT = 24;
const FRAME_DURATION_MS = 24;

/** Huffman table B codes four spectral lines as their inverted bits, then one sign bit per 1. */
const FOUR_ZERO_LINES = '1111';
const ONE_POSITIVE_LINE = '01110';
/** Sets spectral line 32 of 576, about 680 Hz. */
const TICK_SPECTRUM = FOUR_ZERO_LINES.repeat(8) + ONE_POSITIVE_LINE;
/** The amplitude is 2 ** ((gain - 210) / 4). */
const TICK_GAIN = 198;

function encodeBits(value: number, bitCount: number): string {
  return value.toString(2).padStart(bitCount, '0');
}

/** The side information's field names are those of ISO/IEC 13818-3. */
function createFrame(spectrumBits: string): Buffer {
  const bits = [
    encodeBits(FRAME_HEADER, 32),
    encodeBits(0, 9), // main_data_begin, private_bits
    encodeBits(spectrumBits.length, 12), // part2_3_length
    encodeBits(0, 9), // big_values
    encodeBits(TICK_GAIN, 8), // global_gain
    encodeBits(0, 33), // scalefac_compress to scalefac_scale
    encodeBits(1, 1), // count1table_select
    spectrumBits,
  ].join('');
  return Buffer.from(BigInt(`0b${bits.padEnd(FRAME_BYTE_COUNT * 8, '0')}`).toString(16), 'hex');
}

function getTickAudioByteCount(durationMs: number): number {
  return Math.ceil(durationMs / FRAME_DURATION_MS) * FRAME_BYTE_COUNT;
}

export function createTickAudio(ayahs: AyahTiming[]): Buffer {
  const audio = Buffer.alloc(getTickAudioByteCount(getDurationMs(ayahs)), createFrame(''));
  const tickFrame = createFrame(TICK_SPECTRUM);
  for (const { startMs } of ayahs.flatMap((ayah) => ayah.words)) {
    tickFrame.copy(audio, Math.floor(startMs / FRAME_DURATION_MS) * FRAME_BYTE_COUNT);
  }
  return audio;
}

/** Indexes the result of `createTickAudio` without generating it. */
export function createTickRecording({ reciterId, surah, ayahs }: SurahTimeline): Recording {
  const byteCount = getTickAudioByteCount(getDurationMs(ayahs));
  const frameCount = byteCount / FRAME_BYTE_COUNT;
  const frames = {
    offsets: new Uint32Array(frameCount + 1).map((_offset, index) => index * FRAME_BYTE_COUNT),
    gains: new Uint8Array(frameCount),
    frameMs: FRAME_DURATION_MS,
    delayMs: 0,
  };
  return { reciterId, surah, byteCount, ...createAudioIndex(frames, ayahs) };
}
