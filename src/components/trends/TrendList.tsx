import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import type { QueryState } from '../../hooks/useStoreQuery';
import { trendDayCounts, type TrendPeriod } from '../../hooks/useTrends';
import { screenStyles } from '../layout/ScreenBody';
import { AppText } from '../ui/AppText';
import { MedicalDisclaimer } from '../ui/MedicalDisclaimer';
import { QueryView } from '../ui/QueryView';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ReportLink } from './ReportLink';

// A card is over half a screen tall, so about eight charts are mounted at a time.
const CARD_BATCH_SIZE = 2;
const WINDOW_SCREEN_COUNT = 5;

const periodOptions = trendDayCounts.map((value) => ({ value, label: `${value}日` }));

interface TrendListProps<Data> {
  period: TrendPeriod;
  query: QueryState<Data>;
  /** Shown beside the period control. */
  accessory?: ReactNode;
  /** Returns the cards, each with a key. */
  children(data: Data): ReactElement[];
}

/** The body of one tab: the report link, the period control and a virtualized list of cards. */
export function TrendList<Data>({ period, query, accessory, children }: TrendListProps<Data>) {
  return (
    <FlatList
      data={query.data === undefined || query.isError ? [] : children(query.data)}
      keyExtractor={(card) => `${card.key}`}
      renderItem={({ item }) => item}
      initialNumToRender={CARD_BATCH_SIZE}
      maxToRenderPerBatch={CARD_BATCH_SIZE}
      windowSize={WINDOW_SCREEN_COUNT}
      contentContainerStyle={[screenStyles.column, styles.content]}
      // The list's offsets ignore `gap`, so the space between cards is a separator.
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReportLink />
          <View style={styles.toolbar}>
            <View style={styles.periods}>
              <SegmentedControl
                label="期間"
                options={periodOptions}
                value={period.dayCount}
                onChange={period.setDayCount}
              />
            </View>
            {accessory}
          </View>
        </View>
      }
      ListEmptyComponent={<QueryView query={query}>{() => null}</QueryView>}
      ListFooterComponent={MedicalDisclaimer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

interface RecordedDaysProps {
  /** `undefined` while the records load. */
  count: number | undefined;
  period: TrendPeriod;
}

export function RecordedDays({ count, period: { dayCount } }: RecordedDaysProps) {
  return (
    <View style={styles.recordedDays}>
      {count !== undefined && (
        <AppText variant="secondary" isMuted align="right">
          記録 {count}日/{dayCount}日
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  periods: { flexGrow: 1, minWidth: trendDayCounts.length * sizes.input },
  recordedDays: { minWidth: sizes.tile + spacing.xs },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.lg },
});
