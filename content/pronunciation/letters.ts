// The letters and marks of the King Fahd Complex's text, and their Latin values.

export const HAMZA = 'ʾ';
export const JOINING_ALIF = 'ٱ';
export const TATWEEL = '\u0640';

/** The Complex uses several code points for other signs than their Unicode names say. */
export const MARKS = {
  shadda: '\u0651',
  /** The small circle over a letter that is never pronounced. */
  silent: '\u0652',
  madda: '\u0653',
  daggerAlif: '\u0670',
  /** Over a sad that is pronounced as a sin. */
  smallSin: '\u06dc',
  /** The oval over an alif that is pronounced only at a pause. */
  pauseOnly: '\u06e0',
  sukun: '\u06e1',
  /** Turns ā into ē, in 11:41. */
  imala: '\u06ea',
} as const;

/** The small mim that stands for a tanwin's second stroke before a ba. */
export const SMALL_MIM = /[\u06e2\u06ed]/;

export const VOWELS: Record<string, string> = {
  '\u064e': 'a',
  '\u0650': 'i',
  '\u064f': 'u',
  [MARKS.imala]: 'e',
  // Each tanwin has a stacked and a staggered form.
  '\u064b': 'an',
  '\u0657': 'an',
  '\u064d': 'in',
  '\u0656': 'in',
  '\u064c': 'un',
  '\u065e': 'un',
};

// prettier-ignore
export const CONSONANTS: Record<string, string> = {
  'ء': HAMZA, 'أ': HAMZA, 'إ': HAMZA, 'ؤ': HAMZA, 'ئ': HAMZA,
  'ب': 'b', 'ت': 't', 'ة': 't', 'ث': 'th', 'ج': 'j', 'ح': 'ḥ', 'خ': 'kh', 'د': 'd', 'ذ': 'dh',
  'ر': 'r', 'ز': 'z', 'س': 's', 'ش': 'sh', 'ص': 'ṣ', 'ض': 'ḍ', 'ط': 'ṭ', 'ظ': 'ẓ', 'ع': 'ʿ',
  'غ': 'gh', 'ف': 'f', 'ق': 'q', 'ك': 'k', 'ل': 'l', 'م': 'm', 'ن': 'n', 'ه': 'h', 'و': 'w',
  'ي': 'y', 'ى': 'y',
};

/** The names of the letters that open 29 surahs. */
// prettier-ignore
export const LETTER_NAMES: Record<string, string> = {
  'ا': 'alif', 'ح': 'ḥā', 'ر': 'rā', 'س': 'sīn', 'ص': 'ṣād', 'ط': 'ṭā', 'ع': 'ʿayn',
  'ق': 'qāf', 'ك': 'kāf', 'ل': 'lām', 'م': 'mīm', 'ن': 'nūn', 'ه': 'hā', 'ي': 'yā',
};

/** A small letter or a hamza sign is pronounced as a full letter, in place of its carrier. */
const FULL_LETTERS: Record<string, string> = {
  '\u0654': 'ء',
  '\u0655': 'ء',
  '\u06e5': 'و',
  '\u06e6': 'ي',
  '\u06e7': 'ي',
  '\u06e8': 'ن',
};

/** The four words whose code points alone would be misread, respelt as Hafs recites them. */
const RESPELLINGS: [RegExp, string][] = [
  // 2:72, faddāraʾtum: the dagger alif only carries the hamza.
  [/\u0670(?=ء\u06e1)/, ''],
  // 17:7, liyasūʾū: the font adds the small waw, which has no code point in the text.
  [/(?<=س\u064f)(?=\u0640\u0654)/, 'و'],
  // 41:44, aʾaʿjamiyyun: the softened second hamza is an alif under a dot.
  [/ا\u06ec/, 'ءَ'],
  // 52:37, l-muṣayṭirūn: the font draws this small sin below the sad, so the sad is preferred.
  [/(?<=ص)\u06dc(?=\u064e)/, ''],
];

export interface Letter {
  base: string;
  marks: string;
}

/** Returns the value in `table` of the first character of `text` that has one. */
export function findValue(table: Record<string, string>, text: string): string | undefined {
  for (const character of text) {
    if (character in table) return table[character];
  }
  return undefined;
}

export function parseLetters(word: string): Letter[] {
  const spelling = RESPELLINGS.reduce((text, respelling) => text.replace(...respelling), word);
  const clusters = spelling.match(/\p{L}\p{M}*/gu) ?? [];
  return clusters.map((cluster) => ({
    base: findValue(FULL_LETTERS, cluster) ?? cluster.charAt(0),
    marks: cluster.slice(1),
  }));
}
