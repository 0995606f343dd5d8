// The blocked apps. Removal always works, after a confirmation while the app is locked.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { FREE_APP_LIMIT } from '../../lock/apps';
import { useServices } from '../../services/ServicesContext';
import { removeApp } from '../../store/blockedApps/blockedAppThunks';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBlocks } from '../../store/lock/blockSelectors';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Hero } from '../ui/Hero';
import { IconButton } from '../ui/IconButton';
import { Intro } from '../ui/Intro';
import { Note } from '../ui/Note';
import { showToast } from '../ui/ToastHost';
import { useAppNamer } from './useAppNamer';

export function BlockedAppList(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { AppLabel } = useServices();
  const { t } = useTranslator();
  const getAppName = useAppNamer();
  const apps = useAppSelector(selectBlockedApps);
  const blocks = useAppSelector(selectBlocks);
  const isPremium = useAppSelector(selectIsPremium);
  // The locked app whose removal awaits confirmation.
  const [pendingAppId, setPendingAppId] = useState<string | null>(null);

  function removeWithUndo(appId: string): void {
    const undoRemoval = dispatch(removeApp(appId));
    setPendingAppId(null);
    showToast(t('setup.apps.removed'), {
      label: t('setup.apps.undo'),
      onPress() {
        if (!undoRemoval()) showToast(t('setup.apps.pickFailed'));
      },
    });
  }

  function requestRemoval(appId: string): void {
    if (blocks.some((block) => block.appIds.includes(appId))) setPendingAppId(appId);
    else removeWithUndo(appId);
  }

  return (
    <>
      {apps.length === 0 ? (
        <Hero icon="apps-outline" message={t('setup.apps.body')} />
      ) : (
        <Intro icon="apps-outline" message={t('setup.apps.body')} />
      )}
      {apps.length > 0 && (
        <Card>
          {apps.map((app, index) => (
            <View key={app.id} style={styles.row} testID="blocked-app">
              <View style={styles.label}>
                <AppLabel app={app} textColor={colors.text} />
              </View>
              <IconButton
                icon="remove-circle-outline"
                color="textMuted"
                label={t('setup.apps.removeNamed', { name: getAppName(app, index) })}
                ignoresDoubleTap
                onPress={() => requestRemoval(app.id)}
              />
            </View>
          ))}
        </Card>
      )}
      {!isPremium && <Note>{t('setup.apps.freeLimit', { count: FREE_APP_LIMIT })}</Note>}
      {pendingAppId !== null && (
        <ConfirmDialog
          title={t('setup.apps.removeTitle')}
          message={t('setup.apps.removeMessage')}
          confirmLabel={t('setup.apps.remove')}
          onConfirm={() => removeWithUndo(pendingAppId)}
          onCancel={() => setPendingAppId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.xs },
  label: { flex: 1 },
});
