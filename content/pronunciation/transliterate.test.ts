import { TOTAL_AYAH_COUNT } from '../../src/quran/ayah';
import { type Ayah, getAyahs } from '../../src/quran/ayahText';
import { openContentDatabase } from '../../test/support/contentDatabase';
import { compareWithPackage } from '../../test/support/packagedPronunciation';
import { transliterateAyah } from './transliterate';

/** Each word that no systematic difference explains, by reason. The package's is in parentheses. */
const OTHER_DIFFERENCES = {
  'the package leaves its own scheme': ["2:181:12 samīʿun (sami'un)", '2:181:13 ʿalīm (alimun)'],
  'a sad under a small sin is read as a sin': [
    '2:245:14 wayabsuṭu (wayabṣuṭu)',
    "7:69:22 basṭatan (baṣ'ṭatan)",
  ],
  'a verb whose stem vowel is u starts with u': [
    "7:55:1 udʿū (id'ʿū)",
    "33:5:1 udʿūhum (id'ʿūhum)",
  ],
  'the text marks an imala': ['11:41:6 majrēhā (majrahā)'],
  'an alif under a circle is silent inside a word too': [
    "12:87:8 tayʾasū (tāy'asū)",
    "12:87:14 yayʾasu (yāy'asu)",
    "13:31:20 yayʾasi (yāy'asi)",
    "18:23:3 lishayʾin (lishāy'in)",
    "27:21:5 laʾadhbaḥannahū (laādh'baḥannahu)",
  ],
  'the package has a vowel that the text lacks': [
    "26:176:3 lʾaykati (al'aykati)",
    '27:25:6 l-khabʾa (l-khaba-a)',
    "38:13:5 lʾaykati (al'aykati)",
  ],
  'the package lacks a vowel that the text has': ["49:11:30 lismu (l-s'mu)"],
  'the softened second hamza is a syllable': ["41:44:9 aʾaʿjamiyyun (āʿ'jamiyyun)"],
  'the qaf merges into the kaf': ['77:20:2 nakhlukkum (nakhluqkkum)'],
};

let ayahs: Ayah[];

beforeAll(async () => {
  ayahs = await getAyahs(await openContentDatabase(), 0, TOTAL_AYAH_COUNT - 1, 'ar');
});

function getLine(key: string): string {
  const { words } = ayahs.find((ayah) => ayah.key === key);
  return words.map((word) => word.transliteration).join(' ');
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

test.each([
  ['1:1', 'bismi llāhi r-raḥmāni r-raḥīm'],
  ['1:2', 'al-ḥamdu lillāhi rabbi l-ʿālamīn'],
  ['1:5', 'iyyāka naʿbudu waʾiyyāka nastaʿīn'],
  ['1:6', 'ihdina ṣ-ṣirāṭa l-mustaqīm'],
  ['1:7', 'ṣirāṭa lladhīna anʿamta ʿalayhim ghayri l-maghḍūbi ʿalayhim wala ḍ-ḍāllīn'],
  ['2:1', 'alif lām mīm'],
  ['37:130', 'salāmun ʿalā il yāsīn'],
  ['105:5', 'fajaʿalahum kaʿaṣfin maʾkūl'],
])('%s is "%s"', (key, expectedLine) => {
  expect(getLine(key)).toBe(expectedLine);
});

test.each([
  ['a doubled ya', '2:255', 'l-ḥayyu l-qayyūmu'],
  ['a hamza after a joining alif', '2:283', 'lladhi ʾtumina'],
  ['a tanwin before a joining alif', '2:180', 'khayrani l-waṣiyyatu'],
  ['a small nun', '21:88', 'nunji l-muʾminīn'],
  ['a ta before a ha', '27:14', 'wastayqanat-hā'],
  ['a word that resembles the name of Allah', '77:31', 'l-lahab'],
  ['a dagger alif that carries a hamza', '2:72', 'faddāraʾtum'],
  ['a small waw that only the font has', '17:7', 'liyasūʾū'],
  ['a small sin below a sad', '52:37', 'l-muṣayṭirūn'],
])('%s: %s has "%s"', (_rule, key, expectedText) => {
  expect(getLine(key)).toContain(expectedText);
});

test.each([
  ['-an', '110:2', 'afwājā'],
  ['-un', '112:1', 'aḥad'],
  ['a ta marbuta', '104:1', 'lumazah'],
  ['a long pronoun', '104:3', 'akhladah'],
  ['a doubled letter', '111:1', 'watabb'],
  ['an alif under an oval', '33:10', 'ẓ-ẓunūnā'],
])('the pause on %s: %s ends in "%s"', (_ending, key, expectedWord) => {
  expect(getLine(key).split(' ').at(-1)).toBe(expectedWord);
});

test('the opening letters are spelt by name', () => {
  const words = ayahs
    .map((ayah) => ayah.words[0])
    .filter(({ arabic }) => !/[\u064b-\u0650]/.test(arabic));

  expect([...new Set(words.map((word) => word.transliteration))].join(', ')).toBe(
    'alif lām mīm, alif lām mīm ṣād, alif lām rā, alif lām mīm rā, kāf hā yā ʿayn ṣād, ṭā hā, ' +
      'ṭā sīn mīm, ṭā sīn, yā sīn, ṣād, ḥā mīm, ʿayn sīn qāf, qāf, nūn',
  );
});

test('a letter without a rule fails the build', () => {
  expect(() => transliterateAyah(['پَ'])).toThrow('has no pronunciation rule');
});

// The comparison with the package sets these two aside, so they are checked against the text.
test.each([
  ['hamza', /[ءأإؤئ\u0654\u0655]|ا\u06ec/g, /ʾ/g],
  ['shadda', /\u0651/g, /([dgkst]h|(?<![dgkst])h|[^aiuāīūh])-?\1/g],
])('every %s after the first letter of a word is written', (_name, arabicPattern, latinPattern) => {
  const incompleteWords = ayahs
    .flatMap((ayah) => ayah.words)
    .filter(
      ({ arabic, transliteration }) =>
        countMatches(transliteration, latinPattern) !==
        countMatches(arabic.replace(/^\P{L}*\p{L}\p{M}*/u, ''), arabicPattern),
    );

  expect(incompleteWords.map((word) => word.transliteration)).toEqual([]);
});

describe('against the package, with hamza, doubling, sun letters and the pause set aside', () => {
  let comparison: ReturnType<typeof compareWithPackage>;

  beforeAll(() => {
    comparison = compareWithPackage(ayahs);
  });

  test('nine rules differ systematically', () => {
    expect(comparison.countsByReason).toEqual({
      'a joining alif is silent after another sound': 2786,
      'a long vowel is short before a joining alif': 2712,
      'the name of Allah has a long ā': 2704,
      'a pronoun with a small waw or ya is long': 2135,
      'an alif written as a waw is a long ā': 184,
      'a final alif under a circle or an oval is silent': 73,
      'the tanwin after a hamza is -un, not -on': 58,
      'a tanwin takes an i before a joining alif': 46,
      'the opening letters are spelt in the same scheme': 30,
    });
  });

  test('every other difference is listed with its reason', () => {
    expect(comparison.otherDifferences.toSorted()).toEqual(
      Object.values(OTHER_DIFFERENCES).flat().sort(),
    );
  });
});
