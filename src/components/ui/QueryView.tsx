import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { QueryState } from '../../hooks/useStoreQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the query's data, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="記録を読み込めませんでした"
        message={'記録は消していません。\nもう一度お試しください。'}
      >
        <Button label="もう一度読み込む" variant="outline" onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label="読み込み中"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
