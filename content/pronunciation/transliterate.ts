// Writes an ayah in Latin letters as it is recited in one breath, with a pause at its end.
import { getItem } from '../packageData';
import {
  findValue,
  HAMZA,
  JOINING_ALIF,
  type Letter,
  LETTER_NAMES,
  parseLetters,
  VOWELS,
} from './letters';
import { readSounds, type Sound } from './sounds';

const SHORTENED_VOWELS: Record<string, string> = { ā: 'a', ī: 'i', ū: 'u' };
/** The small waw or ya that lengthens the pronoun -hu or -hi. */
const LONG_PRONOUN = /ه\p{M}+[\u06e5\u06e6]\P{L}*$/u;
/** These consonants and an h after them would read as one digraph. */
const DIGRAPH_START = /[dkst]$/;

/** A joining alif has a vowel only where the recitation starts. */
function getStartingVowel(letters: Letter[], sounds: Sound[]): string {
  if (letters[0]?.base !== JOINING_ALIF) return '';
  if (letters[1]?.base === 'ل') return 'a';
  return sounds.find((sound) => sound.vowel)?.vowel.match(/[uū]/) ? 'u' : 'i';
}

/** Before a joining alif, a long vowel is shortened and a tanwin takes a linking i. */
function getLinkedEnding(sound: Sound): Sound {
  const { vowel } = sound;
  return {
    ...sound,
    vowel: vowel.endsWith('n') ? `${vowel}i` : (SHORTENED_VOWELS[vowel] ?? vowel),
  };
}

function getPausalEnding(sound: Sound, word: string): Sound {
  if (word.includes('ة')) return { ...sound, consonant: 'h', vowel: '' };
  if (sound.vowel === 'an') return { ...sound, vowel: 'ā' };
  const keepsVowel = sound.vowel in SHORTENED_VOWELS && !LONG_PRONOUN.test(word);
  return keepsVowel ? sound : { ...sound, vowel: '' };
}

function formatSounds(sounds: Sound[]): string {
  let text = '';
  for (const { consonant, isDoubled, vowel, followsArticle } of sounds) {
    if (isDoubled) text += consonant;
    if (followsArticle || (consonant === 'h' && DIGRAPH_START.test(text))) text += '-';
    const isOpeningHamza = text === '' && consonant === HAMZA && vowel !== '';
    text += isOpeningHamza ? vowel : consonant + vowel;
  }
  // At a pause, huwa is hū and hiya is hī.
  return text.replace(/uw$/, 'ū').replace(/iy$/, 'ī');
}

function transliterateWord(word: string, isFirst: boolean, nextWord: string | undefined): string {
  const letters = parseLetters(word);
  if (!findValue(VOWELS, word)) return letters.map(({ base }) => LETTER_NAMES[base]).join(' ');

  const sounds = readSounds(letters, nextWord === undefined);
  const lastIndex = sounds.length - 1;
  if (nextWord === undefined) {
    sounds[lastIndex] = getPausalEnding(getItem(sounds, lastIndex), word);
  } else if (nextWord.startsWith(JOINING_ALIF)) {
    sounds[lastIndex] = getLinkedEnding(getItem(sounds, lastIndex));
  }
  return (isFirst ? getStartingVowel(letters, sounds) : '') + formatSounds(sounds);
}

/** Returns one string for each of `words`. A word that the layout joined keeps its space. */
export function transliterateAyah(words: string[]): string[] {
  return words.map((word, wordIndex) =>
    word
      .split(' ')
      .map((part, partIndex, parts) =>
        transliterateWord(part, wordIndex === 0, parts[partIndex + 1] ?? words[wordIndex + 1]),
      )
      .join(' '),
  );
}
