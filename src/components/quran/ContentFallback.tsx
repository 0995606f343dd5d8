// Fills the space of a content query that has no data: a spinner, or an error with a retry button.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

interface Props {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

export function ContentFallback({ query }: Props): ReactNode {
  const { t } = useTranslator();

  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="book-outline"
      message={t('mushaf.contentError')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
