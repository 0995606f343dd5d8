import { assert, constantFrom, nat, property } from 'fast-check';

import { type Language, LANGUAGE_CODES } from './languages';
import { createTranslator } from './translator';

describe('plural forms', () => {
  test.each<[Language, number, string]>([
    ['en', 0, '0 days'],
    ['en', 1, '1 day'],
    ['fr', 0, '0 jour'],
    ['fr', 2, '2 jours'],
    ['id', 1, '1 hari'],
    ['ru', 2, '2 дня'],
    ['ru', 11, '11 дней'],
    ['ru', 21, '21 день'],
    ['ar', 1, 'يوم واحد'],
    ['ar', 2, 'يومان'],
    ['ar', 3, '٣ أيام'],
    ['ar', 11, '١١ يومًا'],
    ['ar', 100, '١٠٠ يوم'],
  ])('%s writes a count of %d as "%s"', (language, count, expectedText) => {
    expect(createTranslator(language).t('progress.dayCount', { count })).toBe(expectedText);
  });

  test('every count has a form in every language', () => {
    const hasForm = property(constantFrom(...LANGUAGE_CODES), nat(300), (language, count) => {
      const text = createTranslator(language).t('lock.ayahsLeft', { count });
      expect(text).not.toMatch(/missing|undefined|%\{/);
    });
    assert(hasForm, { seed: 4103, numRuns: 500 });
  });
});

describe('digits', () => {
  test.each<[Language, string]>([
    ['ar', 'الآية ٢٥٥'],
    ['fa', 'آیهٔ ۲۵۵'],
    ['bn', 'আয়াত ২৫৫'],
    ['ur', 'آیت 255'],
  ])('%s writes a numeric value in its own digits', (language, expectedText) => {
    expect(createTranslator(language).t('reader.ayah', { ayah: 255 })).toBe(expectedText);
  });

  test('a text value keeps its digits', () => {
    expect(createTranslator('bn').t('setup.apps.removeNamed', { name: '2048' })).toBe('2048 সরান');
  });

  test('a Farsi date is Gregorian, in Farsi digits', () => {
    expect(createTranslator('fa').formatDate('2027-01-13', { year: 'numeric' })).toBe('۲۰۲۷');
  });
});

describe('writing direction', () => {
  test('only Arabic, Urdu and Farsi are right to left', () => {
    const languages = LANGUAGE_CODES.filter((code) => createTranslator(code).isRightToLeft);
    expect(languages).toEqual(['ar', 'ur', 'fa']);
  });

  test('a right-to-left message wraps a text value in a bidi isolate', () => {
    const text = createTranslator('ur').t('setup.apps.removeNamed', { name: 'Clips+' });
    expect(text).toBe('\u2068Clips+\u2069 کو ہٹائیں');
  });

  test('a left-to-right message adds no bidi control', () => {
    const text = createTranslator('de').t('setup.apps.removeNamed', { name: 'Clips+' });
    expect(text).toBe('Clips+ entfernen');
  });
});

describe('interpolation', () => {
  test.each(['%{date}', '%{x}', '{{date}}', '$&', '$1', '$$'])('keeps "%s" literal', (city) => {
    const text = createTranslator('en').t('home.placeAndDate', { city, date: 'Friday' });
    expect(text).toBe(`${city} · Friday`);
  });

  test('keeps a percent sign that precedes a placeholder', () => {
    expect(createTranslator('tr').t('reader.percent', { percent: 40 })).toBe('%40');
  });
});
