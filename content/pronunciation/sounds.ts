// Reads the letters of one word as consonants and vowels, apart from the words around it.
import {
  CONSONANTS,
  findValue,
  JOINING_ALIF,
  type Letter,
  MARKS,
  SMALL_MIM,
  TATWEEL,
  VOWELS,
} from './letters';

export interface Sound {
  consonant: string;
  isDoubled: boolean;
  /** A short or long vowel, a tanwin, or an empty string. */
  vowel: string;
  /** Whether this is the first sound after the definite article. */
  followsArticle: boolean;
}

/** The long vowel that a short vowel forms with an unvowelled letter after it. */
const LONG_VOWELS: Record<string, Record<string, string>> = {
  a: { ا: 'ā', ى: 'ā' },
  e: { ى: 'ē' },
  i: { ي: 'ī', ى: 'ī' },
  u: { و: 'ū' },
};

/** The letters up to the article's lam. The article loses its alif after the prefix li or la. */
const ARTICLE = /^.{0,3}ٱل|^ءال|^[وف]?لل/;
/** The name of Allah, whose long vowel is not written. */
const DIVINE_NAME = /(ٱ|ءا|^[وف]?)للهم?$/;

function readVowel({ base, marks }: Letter): string {
  const vowel = findValue(VOWELS, marks) ?? '';
  if (base === 'أ' && marks.includes(MARKS.madda)) return 'ā';
  if (vowel === 'a' && marks.includes(MARKS.daggerAlif)) return 'ā';
  return vowel.length === 1 && SMALL_MIM.test(marks) ? `${vowel}n` : vowel;
}

function readConsonant({ base, marks }: Letter): string {
  const consonant = base === 'ص' && marks.startsWith(MARKS.smallSin) ? 's' : CONSONANTS[base];
  if (!consonant) throw new Error(`The letter ${base}${marks} has no pronunciation rule.`);
  return consonant;
}

/** Returns `vowel` as the unvowelled `letter` after it leaves it, or undefined for a consonant. */
function extendVowel(vowel: string, { base, marks }: Letter): string | undefined {
  // A waw that carries a dagger alif is read as that alif.
  const vowelLetter = base === 'و' && marks.includes(MARKS.daggerAlif) ? 'ا' : base;
  // The letter after -an is silent.
  return vowel === 'an' ? vowel : LONG_VOWELS[vowel]?.[vowelLetter];
}

/** Returns the index of the letter after the definite article, or -1. */
function findStemIndex(letters: Letter[], spelling: string): number {
  const stemIndex = ARTICLE.exec(spelling)?.[0].length ?? -1;
  const lam = letters[stemIndex - 1];
  if (!lam || readVowel(lam)) return -1;
  // The article merges into a ta, so a pronounced lam before one belongs to a verb.
  return lam.marks.includes(MARKS.sukun) && spelling[stemIndex] === 'ت' ? -1 : stemIndex;
}

function isSilent({ base, marks }: Letter, isAtPause: boolean): boolean {
  if (marks.includes(MARKS.pauseOnly)) return !isAtPause;
  return base === JOINING_ALIF || base + marks === TATWEEL || marks.includes(MARKS.silent);
}

export function readSounds(letters: Letter[], isAtPause: boolean): Sound[] {
  const spelling = letters.map((letter) => letter.base).join('');
  const isDivineName = DIVINE_NAME.test(spelling);
  const stemIndex = isDivineName ? -1 : findStemIndex(letters, spelling);
  const sounds: Sound[] = [];

  for (const [index, letter] of letters.entries()) {
    if (isSilent(letter, isAtPause)) continue;
    const nextLetter = letters[index + 1];
    const vowel = isDivineName && nextLetter?.base === 'ه' ? 'ā' : readVowel(letter);

    if (!vowel && !letter.marks.includes(MARKS.sukun)) {
      const previousSound = sounds.at(-1);
      const extendedVowel = previousSound && extendVowel(previousSound.vowel, letter);
      if (extendedVowel) {
        previousSound.vowel = extendedVowel;
        continue;
      }
      // An unmarked consonant merges into a doubled one, as the article does into a sun letter.
      if (nextLetter?.marks.includes(MARKS.shadda)) continue;
    }
    sounds.push({
      consonant: readConsonant(letter),
      // A shadda on the first letter marks a merger with the previous word, which is not written.
      isDoubled: index > 0 && letter.marks.includes(MARKS.shadda),
      vowel,
      followsArticle: index === stemIndex,
    });
  }
  return sounds;
}
