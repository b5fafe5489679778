import { useDeferredValue, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SearchIndex } from '../../domain/catalog/catalogSearch';
import type { QueryState } from '../../hooks/useStoreQuery';
import { ScreenBody } from '../layout/ScreenBody';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

interface CatalogSearchProps<Item> {
  /** From `useSearchIndex`. */
  index: QueryState<SearchIndex<Item>>;
  label: string;
  placeholder: string;
  /** Shown until the user types, such as recent items. A group without items is omitted. */
  suggestions: readonly { title: string; items: readonly Item[] }[];
  /** Returns a row, usually a `ListRow`, with its `key`. */
  renderItem(item: Item): ReactElement;
  /** Receives the trimmed query, which may be empty. */
  onManualEntry(text: string): unknown;
  /** One attribution line per source of the catalog. */
  credits: readonly string[];
}

/** A pinned search field above its scrolling results. It fills a `StackScreen` with `isFixed`. */
export function CatalogSearch<Item>(props: CatalogSearchProps<Item>) {
  const { index, label, placeholder, suggestions, renderItem, onManualEntry, credits } = props;
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const openManualEntry = () => onManualEntry(text.trim());

  return (
    <>
      <SearchField
        label={label}
        placeholder={placeholder}
        isEmpty={text === ''}
        onChangeText={setText}
      />
      <ScreenBody bottomInset={insets.bottom}>
        {query === '' ? (
          <>
            {suggestions
              .filter(({ items }) => items.length > 0)
              .map(({ title, items }) => (
                <Section key={title} title={title}>
                  <RowGroup>{items.map(renderItem)}</RowGroup>
                </Section>
              ))}
            <Button
              label="手入力する"
              icon="pencil-outline"
              variant="text"
              onPress={openManualEntry}
            />
          </>
        ) : (
          <QueryView query={index}>
            {(entries) => (
              <SearchResults
                index={entries}
                query={query}
                renderItem={renderItem}
                onManualEntry={openManualEntry}
              />
            )}
          </QueryView>
        )}
        <AppText variant="caption" isMuted>
          {['出典', ...credits].join('\n')}
        </AppText>
      </ScreenBody>
    </>
  );
}
