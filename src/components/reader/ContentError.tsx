// Shown in place of bundled content whose query failed.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { EmptyState } from '../EmptyState';

interface Props {
  onRetry: () => void;
}

export function ContentError({ onRetry }: Props): ReactNode {
  const { t } = useTranslator();

  return (
    <EmptyState
      icon="book-outline"
      message={t('reader.loadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
