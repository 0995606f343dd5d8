// The modal list of reciters, for the player sheet and Settings.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getReciterName, type Reciter } from '../../quran/reciters';
import { resolveReciter } from '../../recitation/reciterTimeline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { ContentFallback } from '../quran/ContentFallback';
import { useRecitersQuery } from '../quran/quranQueries';
import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { ModalCard } from '../ui/ModalCard';

interface Props {
  onClose: () => void;
}

export function useSelectedReciter(): Reciter | undefined {
  const reciterId = useAppSelector((state) => state.preferences.reciterId);
  const { data: reciters = [] } = useRecitersQuery();
  return resolveReciter(reciters, reciterId);
}

/** Undefined while the reciters load, and when none is bundled. */
export function useReciterName(): string | undefined {
  const { language } = useTranslator();
  const reciter = useSelectedReciter();
  return reciter && getReciterName(reciter, language);
}

export function ReciterPicker({ onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t, language } = useTranslator();
  const query = useRecitersQuery();
  const reciters = query.data;
  const selectedReciter = useSelectedReciter();

  function selectReciter(reciterId: string): void {
    dispatch(updatePreferences({ reciterId }));
    onClose();
  }

  return (
    <ModalCard title={t('reader.reciter')} onClose={onClose}>
      {!reciters && <ContentFallback query={query} />}
      {reciters?.length === 0 && (
        <EmptyState icon="headset-outline" message={t('reader.noReciters')} />
      )}
      <View role="radiogroup" aria-label={t('reader.reciter')}>
        {reciters?.map((reciter) => (
          <ChoiceRow
            key={reciter.id}
            title={getReciterName(reciter, language)}
            isSelected={reciter === selectedReciter}
            onSelect={() => selectReciter(reciter.id)}
            testID={`reciter-${reciter.id}`}
          />
        ))}
      </View>
    </ModalCard>
  );
}
