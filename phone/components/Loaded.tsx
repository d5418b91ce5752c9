import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asFailure, failureText } from '@/services/failures';
import { Empty } from './Empty';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  /** Never the answer for other arguments, as RTK Query's `data` can be. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  /** Heights of the blocks to show meanwhile. */
  skeleton?: number[];
  children: (data: Data) => ReactNode;
}

const isGone = (error: unknown) => ['not_found', 'no_permission'].includes(asFailure(error).code);

/** A query's answer, or its loading or failed state. A failed refresh keeps the last answer. */
export function Loaded<Data>({ query, skeleton, children }: Props<Data>) {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = query;
  const retry = { label: t('common.retry'), onPress: refetch };

  if (error && isGone(error) && !isFetching) {
    return <Empty icon="close-circle-outline" title={failureText(error)} />;
  }
  if (currentData !== undefined) {
    return (
      <>
        {!!error && (
          <Notice title={failureText(error)} detail={t('common.showingOld')} action={retry} />
        )}
        {children(currentData)}
      </>
    );
  }
  if (!error || isFetching) return <Skeleton heights={skeleton} />;
  return (
    <Empty
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      detail={failureText(error)}
      action={{ ...retry, variant: 'black' }}
    />
  );
}
