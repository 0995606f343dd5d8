// The three sections of the rule form.
import { type ReactNode, type RefObject, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../components/ui/SectionTitle';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/metrics';
import { AppsField } from './AppsField';
import { ScrollToViewContext } from './FieldAnchor';
import { GoalFields } from './GoalFields';
import { ScheduleFields } from './ScheduleFields';

/** Leaves a section's title in view above an invalid field. */
const SCROLL_MARGIN = 56;

interface Props {
  /** The scroll view whose only content this is. */
  scrollRef: RefObject<ScrollView | null>;
}

export function RuleFields({ scrollRef }: Props): ReactNode {
  const { t } = useTranslator();
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    // On a small phone the keyboard leaves too little room for a field and its error.
    Keyboard.dismiss();
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
  }

  return (
    <ScrollToViewContext value={scrollToView}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <SectionTitle>{t('rules.fields.goal')}</SectionTitle>
        <GoalFields />
        <SectionTitle>{t('rules.fields.apps')}</SectionTitle>
        <AppsField />
        <SectionTitle>{t('rules.fields.schedule')}</SectionTitle>
        <ScheduleFields />
      </View>
    </ScrollToViewContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
