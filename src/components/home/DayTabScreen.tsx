import { useState, type ReactNode } from 'react';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { TabScreen } from '../layout/TabScreen';
import { CalendarSheet } from './CalendarSheet';
import type { MarkScope } from './dayMarks';
import { WeekStrip } from './WeekStrip';

interface DayTabScreenProps {
  title: string;
  markScope: MarkScope;
  children: ReactNode;
}

/** A tab that shows `useSelectedDate`, with the week strip and the calendar that change it. */
export function DayTabScreen({ title, markScope, children }: DayTabScreenProps) {
  const [selectedDate, onSelect] = useSelectedDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const picker = { selectedDate, onSelect, markScope };
  return (
    <TabScreen
      title={title}
      titleAction={{ label: 'カレンダーを開く', onPress: () => setIsCalendarOpen(true) }}
      headerContent={<WeekStrip {...picker} />}
    >
      {children}
      {isCalendarOpen && <CalendarSheet {...picker} onClose={() => setIsCalendarOpen(false)} />}
    </TabScreen>
  );
}
