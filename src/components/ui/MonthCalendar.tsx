import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { formatDay, getDayOfMonth, weekdayLabels } from '../../domain/dateFormat';
import { addDays, getMonthRange, type LocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface DayMark {
  /** Appended to the day's name for screen readers. */
  label: string;
  symbol: ReactNode;
}

interface MonthCalendarProps {
  /** Any date of the displayed month. */
  month: LocalDate;
  onMonthChange(month: LocalDate): void;
  selectedDate?: LocalDate;
  onSelect(date: LocalDate): void;
  maxDate?: LocalDate;
  getMark?: (date: LocalDate) => DayMark | undefined;
  /** A legend under the days. */
  children?: ReactNode;
}

const mondayFirstLabels = [...weekdayLabels.slice(1), weekdayLabels[0]];

// The library's header and day cells have English labels and small targets, so both are replaced.
const EmptyHeader = () => null;

export function MonthCalendar({
  month,
  onMonthChange,
  selectedDate,
  onSelect,
  maxDate,
  getMark,
  children,
}: MonthCalendarProps) {
  const { from, to } = getMonthRange(month);
  const renderDay = ({ date }: { date?: { dateString: string } }) =>
    date && (
      <Day
        date={date.dateString}
        mark={getMark?.(date.dateString)}
        isSelected={date.dateString === selectedDate}
        isDisabled={maxDate !== undefined && date.dateString > maxDate}
        onSelect={onSelect}
      />
    );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="前の月"
          onPress={() => onMonthChange(addDays(from, -1))}
        />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          aria-live="polite"
          style={styles.cell}
        >
          {`${from.slice(0, 4)}年${Number(from.slice(5, 7))}月`}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="次の月"
          isDisabled={maxDate !== undefined && to >= maxDate}
          onPress={() => onMonthChange(addDays(to, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {mondayFirstLabels.map((label) => (
          <AppText key={label} variant="caption" isMuted align="center" style={styles.cell}>
            {label}
          </AppText>
        ))}
      </View>
      <Calendar
        key={from}
        initialDate={from}
        firstDay={1}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={renderDay}
        theme={calendarTheme}
        style={styles.days}
      />
      {children}
    </Card>
  );
}

interface DayProps {
  date: LocalDate;
  mark: DayMark | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(date: LocalDate): void;
}

function Day({ date, mark, isSelected, isDisabled, onSelect }: DayProps) {
  const isToday = date === useToday();
  const label = [formatDay(date), isToday && '今日', mark?.label, isSelected && '選択中']
    .filter(Boolean)
    .join(' ');
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          isBold={isToday || isSelected}
          color={isSelected ? colors.onBrand : colors.text}
          maxScale={MAX_COMPACT_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.mark}>{mark?.symbol}</View>
    </Touchable>
  );
}

const calendarTheme = { calendarBackground: colors.surface, weekVerticalMargin: 0 };

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  days: { paddingLeft: 0, paddingRight: 0 },
  day: { alignItems: 'center' },
  number: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { borderColor: colors.brand, borderWidth: borderWidths.medium },
  selected: { backgroundColor: colors.brand },
  mark: { height: sizes.iconSmall, justifyContent: 'center' },
});
