// Checks each transliteration against its vowelled Arabic, letter by letter.
import { SUPPLICATIONS } from './supplications';
import { TRANSLITERATIONS } from './transliterations';

const ARABIC_LETTERS = [...'ءأإبتثجحخدذرزسشصضطظعغفقكلمنهوية'];
const LATIN_LETTERS = 'ʾ ʾ ʾ b t th j ḥ kh d dh r z s sh ṣ ḍ ṭ ẓ ʿ gh f q k l m n h w y t'.split(
  ' ',
);
const SHADDA = '\u0651';
const VOWELS = {
  '\u064e': 'a',
  '\u064f': 'u',
  '\u0650': 'i',
  '\u064b': 'an',
  '\u064c': 'un',
  '\u064d': 'in',
};
const LONG_VOWELS = { a: 'ā', u: 'ū', i: 'ī', an: 'ā' };

/** A pattern for the Latin spelling of `word`. `nextWord` is undefined at a pause. */
function createWordPattern(word: string, nextWord: string | undefined): string {
  const letters = word.replaceAll('آ', 'ءَا').match(/\p{Letter}\p{Mark}*/gu);
  return letters
    .map(([letter, ...marks], index) => {
      // A letter with no mark is silent, or lengthens the vowel before it.
      if (marks.length === 0) return '';
      const isPause = nextWord === undefined && index === letters.length - 1;
      if (isPause && letter === 'ة') return 'h';

      const latin = LATIN_LETTERS[ARABIC_LETTERS.indexOf(letter)];
      const consonant =
        index === 0 && latin === 'ʾ' ? '' : latin.repeat(marks.includes(SHADDA) ? 2 : 1);
      const vowel = isPause ? '' : marks.map((mark) => VOWELS[mark] ?? '').join('');
      if (!vowel) return consonant;

      const following = `${letters.slice(index + 1).join('')} ${nextWord ?? ''}`;
      // The joining alif of the next word, of the article or of an imperative keeps a vowel short.
      const isBeforeJoiningAlif = /^([اويى]? ا|الل|ا\p{Letter}\u0652)/u.test(following);
      if (isBeforeJoiningAlif) return consonant + vowel;
      if (/^[اويى](?!\p{Mark})/u.test(following)) return consonant + LONG_VOWELS[vowel];
      // The script omits the long vowel of allāh, ilāh, hādhā and the pronouns -hū and -hī.
      const canBeLong = (letter === 'ل' && following.startsWith('ه')) || letter === 'ه';
      return consonant + (canBeLong ? `(${vowel}|${LONG_VOWELS[vowel]})` : vowel);
    })
    .join('');
}

function createPhrasePatterns(phrase: string): RegExp[] {
  const words = phrase.replace('ﷺ', 'صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ').replace(/^ا/, 'أَ').split(' ');
  return words.map((word, index) => new RegExp(`^${createWordPattern(word, words[index + 1])}$`));
}

test.each(Object.entries(SUPPLICATIONS))('%s spells out its Arabic', (id, arabic) => {
  const expectedPhrases = arabic
    .split('، ')
    .map((phrase) => createPhrasePatterns(phrase).map((pattern) => expect.stringMatching(pattern)));

  const phrases = TRANSLITERATIONS[id].replaceAll('-', '').split(', ');

  expect(phrases.map((phrase) => phrase.split(' '))).toEqual(expectedPhrases);
});
