// Lets a free user choose which apps of a pick over the free limit to block.
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { FREE_APP_LIMIT } from '../../lock/apps';
import type { PickedApp } from '../../services/shield';
import type { FreeChoice } from '../../store/blockedApps/appPick';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ModalCard } from '../ui/ModalCard';
import { Text } from '../ui/Text';
import { AppCheckbox } from './AppCheckbox';

interface Props extends FreeChoice {
  onConfirm: (apps: PickedApp[]) => void;
  onCancel: () => void;
}

export function KeepAppsDialog({ candidates, maxCount, onConfirm, onCancel }: Props): ReactNode {
  const { t } = useTranslator();
  // The checked elements of `candidates`. All start checked if all fit.
  const [keptApps, setKeptApps] = useState(candidates.length === maxCount ? candidates : []);

  function toggleApp(app: PickedApp): void {
    setKeptApps(
      keptApps.includes(app) ? keptApps.filter((other) => other !== app) : [...keptApps, app],
    );
  }

  const explanation = (
    <Text isCentered style={styles.explanation}>
      {t('setup.apps.freeLimit', { count: FREE_APP_LIMIT })}
    </Text>
  );
  const footer = (
    <>
      <Text variant="caption" color="textMuted" isCentered aria-live="polite">
        {t('setup.apps.keepCount', { selected: keptApps.length, total: maxCount })}
      </Text>
      <Button
        label={t('setup.apps.keep')}
        isDisabled={keptApps.length === 0}
        onPress={() => onConfirm(keptApps)}
        testID="keep-apps"
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <ModalCard
      title={t('setup.apps.keepTitle')}
      onClose={onCancel}
      footer={footer}
      isScrollable={false}
      fitsContent
    >
      <FlatList
        data={candidates}
        extraData={keptApps}
        keyExtractor={({ token }) => token}
        ListHeaderComponent={explanation}
        contentContainerStyle={styles.list}
        renderItem={({ item: app, index }) => (
          <AppCheckbox
            app={app}
            index={index}
            isChecked={keptApps.includes(app)}
            isDisabled={!keptApps.includes(app) && keptApps.length >= maxCount}
            onToggle={() => toggleApp(app)}
          />
        )}
      />
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  explanation: { marginBottom: SPACING.md },
});
