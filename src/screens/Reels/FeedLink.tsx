// Opens the ayah that a link names, or the reading that releases the blocked apps.
import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useLayoutEffect } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { ModalCard } from '../../components/ui/ModalCard';
import { Star } from '../../components/ui/Star';
import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type RouteParams, useAppNavigation } from '../../navigation/routes';
import { isValidAyah } from '../../quran/ayah';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { endVisit, jumpToAyah } from '../../store/reading/readingPositionThunks';
import { selectSurahBlocks } from '../../store/reading/readingSelectors';

/** Draws only the choice between rules on different surahs. */
export function FeedLink(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const { params } = useRoute<RouteProp<RouteParams, 'Reels'>>();
  const surahBlocks = useAppSelector(selectSurahBlocks);
  const isFromShield = params?.source === 'shield';
  const needsChoice = isFromShield && surahBlocks.length > 1;
  const ruleAyah = isFromShield && !needsChoice ? surahBlocks[0]?.firstUnreadAyah : undefined;
  const { surah, ayah = 1 } = ruleAyah ?? params ?? {};

  // Parameters that stayed set would reopen the linked ayah on the next visit.
  const clearParams = useCallback(
    () => navigation.setParams({ surah: undefined, ayah: undefined, source: undefined }),
    [navigation],
  );

  // The feed can have stayed open in the background since the previous lock.
  useLayoutEffect(() => {
    if (isFromShield) dispatch(endVisit());
  }, [dispatch, isFromShield]);

  useLayoutEffect(() => {
    if (surah !== undefined && isValidAyah(surah, ayah)) dispatch(jumpToAyah({ surah, ayah }));
  }, [ayah, dispatch, surah]);

  useEffect(() => {
    if (needsChoice || (surah === undefined && !isFromShield)) return;
    if (surah !== undefined && !isValidAyah(surah, ayah)) showToast(t('reader.ayahNotFound'));
    clearParams();
  }, [ayah, clearParams, isFromShield, needsChoice, surah, t]);

  if (!needsChoice) return null;
  return (
    <ModalCard title={t('reader.chooseRule')} onClose={clearParams}>
      {surahBlocks.map(({ id, title, detail, firstUnreadAyah }) => (
        <ListRow
          key={id}
          leading={<Star>{firstUnreadAyah.surah}</Star>}
          title={title}
          description={detail}
          onPress={() => navigation.setParams({ ...firstUnreadAyah, source: undefined })}
          testID={`rule-choice-${firstUnreadAyah.surah}`}
        />
      ))}
    </ModalCard>
  );
}
