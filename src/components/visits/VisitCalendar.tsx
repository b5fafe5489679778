import { useState } from 'react';
import { colors, sizes, tones } from '../../constants/theme';
import { groupBy, sortBy } from '../../domain/collections';
import { formatDay } from '../../domain/dateFormat';
import { toLocalDate, type LocalDate } from '../../domain/dates';
import type { Visit } from '../../domain/records';
import { visitStatusLabels } from '../../domain/visits/visitLabels';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../ui/AppText';
import { CalendarLegend } from '../ui/CalendarLegend';
import { Card, RowGroup } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Section } from '../ui/Section';
import { VisitRow } from './VisitRow';

const createMark = (status: Visit['status'], icon: IconName, color: string) => ({
  status,
  label: visitStatusLabels[status],
  symbol: <Icon name={icon} size={sizes.iconSmall} color={color} />,
});

/** A day with several visits shows the first mark that applies. */
const marks = [
  createMark('planned', 'hospital-box', tones.visit.color),
  createMark('done', 'check-bold', colors.primary),
  createMark('cancelled', 'close', colors.textSecondary),
];

interface VisitCalendarProps {
  visits: Visit[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function VisitCalendar({ visits, selectedDate, onSelect }: VisitCalendarProps) {
  const today = useToday();
  const [month, setMonth] = useState(selectedDate);
  const visitsByDate = groupBy(visits, ({ startAt }) => toLocalDate(startAt));
  const dayVisits = sortBy(visitsByDate.get(selectedDate) ?? [], ({ startAt }) => startAt);
  const getMark = (date: LocalDate) =>
    marks.find((mark) => visitsByDate.get(date)?.some(({ status }) => status === mark.status));
  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selectedDate={selectedDate}
        onSelect={onSelect}
        getMark={getMark}
      >
        <CalendarLegend marks={marks} />
      </MonthCalendar>
      <Section title={`${formatDay(selectedDate, today)}の通院`}>
        {dayVisits.length === 0 ? (
          <Card>
            <AppText isMuted>この日の通院はありません</AppText>
          </Card>
        ) : (
          <RowGroup>
            {dayVisits.map((visit) => (
              <VisitRow key={visit.id} visit={visit} />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}
