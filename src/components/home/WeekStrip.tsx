import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { formatDay, formatWeekday, getDayOfMonth } from '../../domain/dateFormat';
import { getWeekday, listDates, type LocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useStripRange, useTimeline } from '../../hooks/useTimeline';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { getDayMark, type MarkScope } from './dayMarks';

interface WeekStripProps {
  markScope: MarkScope;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function WeekStrip({ markScope, selectedDate, onSelect }: WeekStripProps) {
  const today = useToday();
  const range = useStripRange(selectedDate);
  const timeline = useTimeline(range).data;
  return (
    <View role="tablist" aria-label="日付" style={styles.strip}>
      {listDates(range).map((date) => {
        const mark = getDayMark(timeline, markScope, date, colors.onBrandAccent);
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={[formatDay(date), date === today && '今日', mark?.label]
              .filter(Boolean)
              .join(' ')}
            aria-selected={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText
              variant="caption"
              maxScale={MAX_COMPACT_FONT_SCALE}
              color={getWeekday(date) === 0 ? colors.onBrandSunday : colors.onBrandSecondary}
            >
              {formatWeekday(date)}
            </AppText>
            <AppText variant="heading" maxScale={MAX_COMPACT_FONT_SCALE} color={colors.onBrand}>
              {getDayOfMonth(date)}
            </AppText>
            <View style={styles.mark}>{mark?.symbol}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need 308 points, so on a 320-point screen they extend into the gutters.
  strip: { flexDirection: 'row', justifyContent: 'center', marginBottom: -spacing.xs },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.control },
  selected: { backgroundColor: colors.brandRaised },
  mark: { height: sizes.iconSmall, justifyContent: 'center' },
});
