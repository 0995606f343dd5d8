// The morning and evening azkar, each with a tap counter.
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { DueAzkar } from '../../azkar/dueAzkar';
import { getAzkarItems, getTallyId } from '../../azkar/items';
import { FolderTabs } from '../../components/ui/FolderTabs';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useGoBack } from '../../navigation/routes';
import { selectTallies } from '../../store/azkar/azkarSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { AzkarCard } from './AzkarCard';
import { TapCounter } from './TapCounter';
import { useOpenList } from './useOpenList';

function CompletionSummary({ period, date }: DueAzkar): ReactNode {
  const { t } = useTranslator();
  const tallies = useAppSelector((state) => selectTallies(state, date));
  const items = getAzkarItems(period);
  const doneCount = items.filter(
    (item) => tallies[getTallyId(period, item)] === item.repeatCount,
  ).length;

  return (
    <View style={styles.summary}>
      <Text variant="caption" color="textMuted" isCentered>
        {t('azkar.completed', { done: doneCount, total: items.length })}
      </Text>
      <ProgressBar fraction={doneCount / items.length} />
    </View>
  );
}

export function AzkarScreen(): ReactNode {
  const goBack = useGoBack();
  const { t } = useTranslator();
  const { period, date, selectPeriod, recordInteraction } = useOpenList();
  const tabs = (['morning', 'evening'] as const).map((id) => ({
    id,
    label: t(`azkar.periods.${id}`),
  }));

  return (
    <Screen
      title={t('azkar.title')}
      onBack={goBack}
      headerContent={<FolderTabs tabs={tabs} selectedId={period} onSelect={selectPeriod} />}
      isScrollable={false}
      testID="screen-Azkar"
    >
      <FlatList
        key={`${date}:${period}`}
        data={getAzkarItems(period)}
        initialNumToRender={5}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <AzkarCard
            item={item}
            counter={
              <TapCounter
                date={date}
                itemId={getTallyId(period, item)}
                repeatCount={item.repeatCount}
                onCount={recordInteraction}
              />
            }
          />
        )}
        ListHeaderComponent={<CompletionSummary period={period} date={date} />}
        onScroll={recordInteraction}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
