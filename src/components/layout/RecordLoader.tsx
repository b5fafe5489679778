import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { EntityType, RecordOf } from '../../domain/records';
import { useStoreSnapshot } from '../../hooks/useStoreQuery';
import { QueryView } from '../ui/QueryView';
import { NotFoundState } from './NotFoundState';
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
      <QueryView query={query}>{() => <NotFoundState noun="記録" />}</QueryView>
    </StackScreen>
  );
}
