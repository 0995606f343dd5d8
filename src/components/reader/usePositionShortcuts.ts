// The readers' shortcuts to a rule's first unread ayah and to the position before a jump.
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPrayerUnmet } from '../../store/lock/prayerSelectors';
import { isSameAyah, selectReturnAyah } from '../../store/reading/readingPositionSlice';
import { jumpToAyah } from '../../store/reading/readingPositionThunks';
import { selectShownRuleBlock } from '../../store/reading/readingSelectors';
import { selectSurahName } from '../../store/surahs/surahsSlice';
import type { PillButtonProps } from './PillButton';

export function usePositionShortcuts(): PillButtonProps[] {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const ruleBlock = useAppSelector(selectShownRuleBlock);
  const isPrayerUnmet = useAppSelector(selectIsPrayerUnmet);
  const returnAyah = useAppSelector(selectReturnAyah);
  const surahName = useAppSelector(
    (state) => returnAyah && selectSurahName(state, returnAyah.surah),
  );
  const unreadAyah = ruleBlock?.firstUnreadAyah;
  // After the prayer's minutes the status names the rule, which leaves room for one shortcut.
  const hasRoomForReturn = !unreadAyah || isPrayerUnmet;
  const isReturnToRule = returnAyah && unreadAyah && isSameAyah(returnAyah, unreadAyah);
  const shortcuts: PillButtonProps[] = [];

  if (unreadAyah) {
    shortcuts.push({
      label: ruleBlock.detail,
      onPress: () => dispatch(jumpToAyah(unreadAyah)),
      testID: 'unread-ayahs',
    });
  }
  if (returnAyah && surahName && hasRoomForReturn && !isReturnToRule) {
    shortcuts.push({
      label: t('reader.returnTo', { surah: surahName, ayah: returnAyah.ayah }),
      onPress: () => dispatch(jumpToAyah(returnAyah)),
      testID: 'return-to-position',
    });
  }
  return shortcuts;
}
