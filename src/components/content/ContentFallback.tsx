// Fills the space of a content query that has no data: a spinner, or an error with a retry button.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

interface Props {
  /** The result of `useContentQuery`. */
  query: { hasFailed: boolean; retryQuery: () => void };
}

export function ContentFallback({ query }: Props): ReactNode {
  const { t } = useTranslator();

  if (!query.hasFailed) return <LoadingState />;
  return (
    <EmptyState
      icon="book-outline"
      message={t('mushaf.contentError')}
      action={{ label: t('common.retry'), onPress: query.retryQuery }}
    />
  );
}
