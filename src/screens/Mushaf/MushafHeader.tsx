// The surah, juz and page, which open the jump list, between the page-turn buttons.
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlayer, usePlayerState } from '../../components/player/PlayerContext';
import { GoalSummary } from '../../components/reader/GoalSummary';
import type { PillButtonProps } from '../../components/reader/PillButton';
import { ReadingStatus } from '../../components/reader/ReadingStatus';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { type AyahReference, getAyahIndex } from '../../quran/ayah';
import { type Divisions, findDivisionNumber } from '../../quran/divisions';
import { isValidPage } from '../../quran/pages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { TEXT_SIZE } from '../../store/preferences/preferencesSlice';
import { jumpToAyah } from '../../store/reading/readingPositionThunks';
import { selectSurahName } from '../../store/surahs/surahsSlice';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { JumpList } from './JumpList';

interface Props {
  pageNumber: number;
  divisions: Divisions;
  onTurnPage: (pageNumber: number) => void;
}

/** A page's lines are fixed, so a user who has enlarged text is offered the same ayah in the feed. */
function useLargerTextShortcut(): PillButtonProps | undefined {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const textSize = useAppSelector((state) => state.preferences.textSize);

  if (textSize * fontScale <= TEXT_SIZE.default) return undefined;
  return {
    label: t('mushaf.largerText'),
    onPress: () => navigation.navigate('Reels'),
    testID: 'larger-text',
  };
}

export function MushafHeader({ pageNumber, divisions, onTurnPage }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { t, isRightToLeft } = useTranslator();
  const player = usePlayer();
  const surah = usePlayerState((state) => state.surah);
  const juz = usePlayerState((state) => findDivisionNumber(divisions.juz, getAyahIndex(state)));
  const surahName = useAppSelector((state) => selectSurahName(state, surah));
  const largerTextShortcut = useLargerTextShortcut();
  // The ayah at which the jump list was opened, or null while it is closed.
  const [jumpListAyah, setJumpListAyah] = useState<AyahReference | null>(null);
  // The next page lies to the left in every language.
  const startPageStep = isRightToLeft ? -1 : 1;

  function renderTurnButton(icon: 'chevron-back' | 'chevron-forward', pageStep: number) {
    return (
      <IconButton
        icon={icon}
        label={t(pageStep > 0 ? 'mushaf.nextPage' : 'mushaf.previousPage')}
        isDisabled={!isValidPage(pageNumber + pageStep)}
        onPress={() => onTurnPage(pageNumber + pageStep)}
        testID={pageStep > 0 ? 'next-page' : 'previous-page'}
      />
    );
  }

  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      <View style={styles.row}>
        {renderTurnButton('chevron-back', startPageStep)}
        <Touchable
          accessibilityHint={t('mushaf.jumpTitle')}
          onPress={() => setJumpListAyah(player.getState())}
          testID="jump-button"
          style={styles.title}
        >
          <View style={styles.surahName}>
            <Text variant="heading" maxFontSizeMultiplier={1.2}>
              {surahName}
            </Text>
            <Icon name="caret-down" size={13} color="textMuted" />
          </View>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            testID="mushaf-position"
            style={styles.position}
          >
            {t('mushaf.position', { juz, page: pageNumber })}
          </Text>
        </Touchable>
        {renderTurnButton('chevron-forward', -startPageStep)}
      </View>
      <ReadingStatus extraShortcut={largerTextShortcut} />
      <GoalSummary />
      {jumpListAyah && (
        <JumpList
          currentAyah={jumpListAyah}
          divisions={divisions}
          onSelect={(reference) => {
            setJumpListAyah(null);
            dispatch(jumpToAyah(reference));
          }}
          onClose={() => setJumpListAyah(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  title: { flex: 1, alignItems: 'center' },
  surahName: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  position: { marginTop: -SPACING.xs },
});
