import { configureStore } from '@reduxjs/toolkit';

import { openContentDatabase } from '../../../test/support/contentDatabase';
import type { Language } from '../../i18n/languages';
import { loadSurahs, selectSurahName, surahsSlice } from './surahsSlice';

async function loadState(language: Language, getContentDatabase = openContentDatabase) {
  const store = configureStore({
    reducer: { surahs: surahsSlice.reducer, preferences: (state = { language }) => state },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { getContentDatabase } } }),
  });
  await store.dispatch(loadSurahs());
  return store.getState();
}

test.each<[Language, string]>([
  ['en', 'Al-Kahf'],
  ['ur', 'الكهف'],
  ['bn', 'আল-কাহফ'],
  ['hi', 'अल-कहफ़'],
  ['ru', 'Аль-Кахф'],
])('in %s, surah 18 is named %s', async (language, expectedName) => {
  expect(selectSurahName(await loadState(language), 18)).toBe(expectedName);
});

test('the name is the localised number when the content cannot be opened', async () => {
  const state = await loadState('ar', () => Promise.reject(new Error('disk full')));

  expect(selectSurahName(state, 18)).toBe('١٨');
});
