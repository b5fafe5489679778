import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { EntityType, RecordOf } from '../../domain/records';
import { goBack } from '../../hooks/useLeaveGuard';
import { useStoreSnapshot } from '../../hooks/useStoreQuery';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from './StackScreen';

interface RecordLoaderProps<Type extends EntityType> {
  entityType: Type;
  /** The title of the loading, error and not-found states. */
  title: string;
  /** Receives `undefined` when the route names no record. */
  children(record: RecordOf<Type> | undefined): ReactNode;
}

/** Loads the record that the parameters from `toRecordParams` name, once, for a form. */
export function RecordLoader<Type extends EntityType>({
  entityType,
  title,
  children,
}: RecordLoaderProps<Type>) {
  const { id, profileId, partitionMonth } = useLocalSearchParams<{
    id?: string;
    profileId?: string;
    partitionMonth?: string;
  }>();
  const query = useStoreSnapshot([entityType, id], async (store) => ({
    record:
      id === undefined
        ? undefined
        : await store.readRecord({ entityType, id, profileId, partitionMonth }),
  }));

  if (id === undefined || query.data?.record) return children(query.data?.record);
  return (
    <StackScreen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="file-search-outline"
            tone="neutral"
            title="この記録は見つかりません"
            message="すでに削除された可能性があります。"
          >
            <Button label="前の画面に戻る" variant="outline" onPress={goBack} />
          </EmptyState>
        )}
      </QueryView>
    </StackScreen>
  );
}
