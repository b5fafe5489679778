import { useState } from 'react';
import { colors } from '../../constants/theme';
import { getMonthRange, type LocalDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useTimeline } from '../../hooks/useTimeline';
import { Button } from '../ui/Button';
import { CalendarLegend } from '../ui/CalendarLegend';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Sheet } from '../ui/Sheet';
import { getDayMark, listMarks, type MarkScope } from './dayMarks';

interface CalendarSheetProps {
  markScope: MarkScope;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
  onClose(): void;
}

export function CalendarSheet({ markScope, selectedDate, onSelect, onClose }: CalendarSheetProps) {
  const today = useToday();
  const [month, setMonth] = useState(selectedDate);
  const timeline = useTimeline(getMonthRange(month)).data;

  function selectDate(date: LocalDate) {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet title="日付を選ぶ" onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selectedDate={selectedDate}
        onSelect={selectDate}
        maxDate={today}
        getMark={(date) => getDayMark(timeline, markScope, date, colors.primary)}
      >
        <CalendarLegend marks={listMarks(markScope, colors.primary)} />
      </MonthCalendar>
      <Button variant="outline" label="今日を開く" onPress={() => selectDate(today)} />
    </Sheet>
  );
}
