// Wraps a field, and scrolls to it when a save finds it to be the first invalid one.
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import type { RuleFormValues } from './ruleFormSchema';

/** From top to bottom. */
const FIELD_NAMES = ['surah', 'ayahCount', 'minutes', 'appIds', 'days'] as const;

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface Props {
  name: (typeof FIELD_NAMES)[number];
  children: ReactNode;
}

export function FieldAnchor({ name, children }: Props): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const { errors, submitCount } = useFormState<RuleFormValues>();
  const viewRef = useRef<View>(null);
  const isFirstInvalid = FIELD_NAMES.find((fieldName) => errors[fieldName]) === name;

  const revealError = useEffectEvent(() => {
    if (isFirstInvalid && viewRef.current) scrollToView?.(viewRef.current);
  });
  useEffect(() => revealError(), [submitCount]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
