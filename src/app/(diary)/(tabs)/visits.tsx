import { router } from 'expo-router';
import { useState } from 'react';
import { TabScreen } from '../../../components/layout/TabScreen';
import { toOptions } from '../../../components/ui/options';
import { QueryView } from '../../../components/ui/QueryView';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { PastVisits } from '../../../components/visits/PastVisits';
import { UpcomingVisits } from '../../../components/visits/UpcomingVisits';
import { VisitCalendar } from '../../../components/visits/VisitCalendar';
import type { LocalDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useClock';
import { useVisits } from '../../../hooks/useVisits';

const viewLabels = { upcoming: '予定', past: 'これまで', calendar: 'カレンダー' };

export default function VisitsRoute() {
  const today = useToday();
  const query = useVisits();
  const [view, setView] = useState<keyof typeof viewLabels>('upcoming');
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const date = selectedDate ?? today;
  const newVisitParams = {
    upcoming: { status: 'planned' },
    past: { status: 'done' },
    calendar: { status: date < today ? 'done' : 'planned', date },
  }[view];

  return (
    <TabScreen
      title="通院"
      headerContent={
        <SegmentedControl
          isOnBrand
          label="通院の表示"
          options={toOptions(viewLabels)}
          value={view}
          onChange={setView}
        />
      }
      floatingAction={{
        label: '通院を追加',
        onPress: () => router.push({ pathname: '/visit/edit', params: newVisitParams }),
      }}
    >
      <QueryView query={query}>
        {(visits) => (
          <>
            {view === 'upcoming' && <UpcomingVisits visits={visits} />}
            {view === 'past' && <PastVisits visits={visits} />}
            {view === 'calendar' && (
              <VisitCalendar visits={visits} selectedDate={date} onSelect={setSelectedDate} />
            )}
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
