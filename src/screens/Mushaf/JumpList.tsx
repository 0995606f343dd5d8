// The full-screen list for jumping to a surah, a juz or a page.
import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReaderSurahList } from '../../components/reader/ReaderSurahList';
import { DirectionView } from '../../components/ui/DirectionView';
import { FolderTabs } from '../../components/ui/FolderTabs';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { AyahReference } from '../../quran/ayah';
import { type Divisions, getFirstAyah } from '../../quran/divisions';
import { SPACING } from '../../theme/metrics';
import { JuzList } from './JuzList';
import { PageForm } from './PageForm';

const TAB_IDS = ['surah', 'juz', 'page'] as const;

interface Props {
  currentAyah: AyahReference;
  divisions: Divisions;
  onSelect: (reference: AyahReference) => void;
  onClose: () => void;
}

export function JumpList({ currentAyah, divisions, onSelect, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { t, isRightToLeft } = useTranslator();
  // The open folder tab.
  const [tabId, setTabId] = useState<(typeof TAB_IDS)[number]>('surah');
  const tabs = TAB_IDS.map((id) => ({ id, label: t(`mushaf.tabs.${id}`) }));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('mushaf.jumpTitle')}
      animationType="fade"
      onRequestClose={onClose}
    >
      <DirectionView isRightToLeft={isRightToLeft} style={styles.fill}>
        <Screen
          title={t('mushaf.jumpTitle')}
          onBack={onClose}
          headerContent={<FolderTabs tabs={tabs} selectedId={tabId} onSelect={setTabId} />}
          isScrollable={tabId === 'page'}
          testID="jump-list"
        >
          <View style={[styles.content, { paddingBottom: insets.bottom }]}>
            {tabId === 'surah' && (
              <ReaderSurahList currentSurah={currentAyah.surah} onSelect={onSelect} />
            )}
            {tabId === 'juz' && (
              <JuzList currentAyah={currentAyah} divisions={divisions} onSelect={onSelect} />
            )}
            {tabId === 'page' && (
              <PageForm onSubmit={(page) => onSelect(getFirstAyah(divisions.pages, page))} />
            )}
          </View>
        </Screen>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, paddingTop: SPACING.sm },
});
