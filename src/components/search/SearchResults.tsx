import { useMemo, type ReactNode } from 'react';
import { searchCatalog, type SearchIndex } from '../../domain/catalog/catalogSearch';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';

interface SearchResultsProps<Item> {
  index: SearchIndex<Item>;
  query: string;
  renderItem(item: Item): ReactNode;
  onManualEntry(): unknown;
}

export function SearchResults<Item>(props: SearchResultsProps<Item>) {
  const { index, query, renderItem, onManualEntry } = props;
  const { items, matchCount } = useMemo(() => searchCatalog(index, query), [index, query]);
  const manualEntry = { label: 'この名前で手入力する', icon: 'pencil-outline' } as const;

  if (matchCount === 0) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={`「${query}」は見つかりませんでした`}
        message="名前の一部だけでも探せます。一覧にないものは、手入力で追加できます。"
      >
        <Button {...manualEntry} onPress={onManualEntry} />
      </EmptyState>
    );
  }
  return (
    <Section title="検索結果" hint={`${matchCount}件`}>
      <RowGroup>{items.map(renderItem)}</RowGroup>
      {matchCount > items.length && (
        <AppText variant="secondary" isMuted align="center">
          {`はじめの${items.length}件です。続けて入力すると絞り込めます。`}
        </AppText>
      )}
      <Button {...manualEntry} variant="text" onPress={onManualEntry} />
    </Section>
  );
}
