import { useState } from 'react';
import { CalendarSheet } from '../../../components/home/CalendarSheet';
import { HomeDay } from '../../../components/home/HomeDay';
import { WeekStrip } from '../../../components/home/WeekStrip';
import { TabScreen } from '../../../components/layout/TabScreen';
import { MedicalDisclaimer } from '../../../components/ui/MedicalDisclaimer';
import { formatDay } from '../../../domain/dateFormat';
import { useSelectedDate } from '../../../hooks/useSelectedDate';

export default function HomeRoute() {
  const [date, selectDate] = useSelectedDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <TabScreen
      title={formatDay(date)}
      titleAction={{ label: 'カレンダーを開く', onPress: () => setIsCalendarOpen(true) }}
      headerContent={<WeekStrip selectedDate={date} onSelect={selectDate} />}
    >
      <HomeDay date={date} onSelectDate={selectDate} />
      <MedicalDisclaimer />
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={date}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}
