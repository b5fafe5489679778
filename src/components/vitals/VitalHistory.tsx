import { FlatList } from 'react-native';
import { groupBy } from '../../domain/collections';
import { formatRelativeDay } from '../../domain/dateFormat';
import { toLocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useLatestVitals } from '../../hooks/useLatestVitals';
import { useActiveProfile } from '../../hooks/useProfiles';
import { useRecordPages } from '../../hooks/useStoreQuery';
import { screenStyles } from '../layout/ScreenBody';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { LatestVitalsGrid } from './LatestVitalsGrid';
import { VitalRow } from './VitalRow';

/** The latest values above every reading, newest first. Older months load on scroll. */
export function VitalHistory() {
  const today = useToday();
  const pages = useRecordPages('vitalReading', useActiveProfile().id);
  const latestQuery = useLatestVitals();
  const days = [...groupBy(pages.data ?? [], (reading) => toLocalDate(reading.at))];

  const header = days.length > 0 && (
    <Section title="最新の値">
      <QueryView query={latestQuery}>{(latest) => <LatestVitalsGrid latest={latest} />}</QueryView>
    </Section>
  );
  const footer = (
    <QueryView query={pages}>
      {(readings) =>
        readings.length === 0 && (
          <EmptyState
            icon="heart-pulse"
            tone="vital"
            title="バイタルの記録はまだありません"
            message="血圧・脈拍・体温・体重のうち、測ったものだけ記録できます。"
          />
        )
      }
    </QueryView>
  );

  return (
    <FlatList
      data={days}
      keyExtractor={([date]) => date}
      renderItem={({ item: [date, readings] }) => (
        <Section title={formatRelativeDay(date, today)}>
          <RowGroup>
            {readings.map((reading) => (
              <VitalRow key={reading.id} reading={reading} />
            ))}
          </RowGroup>
        </Section>
      )}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer}
      onEndReached={() => pages.hasNextPage && !pages.isFetching && pages.fetchNextPage()}
      contentContainerStyle={[screenStyles.column, screenStyles.content]}
    />
  );
}
