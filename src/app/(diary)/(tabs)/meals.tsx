import { useState } from 'react';
import { CalendarSheet } from '../../../components/home/CalendarSheet';
import { WeekStrip } from '../../../components/home/WeekStrip';
import { TabScreen } from '../../../components/layout/TabScreen';
import { MealDay } from '../../../components/meals/MealDay';
import { useSelectedDate } from '../../../hooks/useSelectedDate';

export default function MealsRoute() {
  const [date, selectDate] = useSelectedDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <TabScreen
      title="食事"
      titleAction={{ label: 'カレンダーを開く', onPress: () => setIsCalendarOpen(true) }}
      headerContent={<WeekStrip selectedDate={date} onSelect={selectDate} />}
    >
      <MealDay date={date} />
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
