import { formatRelativeDay } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { isActive } from '../../domain/medicines/medication';
import { isRatedEntry } from '../../domain/symptoms/symptomEntry';
import { useToday } from '../../hooks/useClock';
import { useStripRange, useTimeline } from '../../hooks/useTimeline';
import { HomeDoseCard } from '../medicines/HomeDoseCard';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { NextVisitCard } from '../visits/NextVisitCard';
import { QuickAdd } from './QuickAdd';
import { SymptomFreePrompt } from './SymptomFreePrompt';
import { TimelineList } from './TimelineList';

interface HomeDayProps {
  date: LocalDate;
  onSelectDate(date: LocalDate): void;
}

export function HomeDay({ date, onSelectDate }: HomeDayProps) {
  const today = useToday();
  const query = useTimeline(useStripRange(date));
  const dayName = formatRelativeDay(date, today);
  return (
    <QueryView query={query}>
      {(timeline) => {
        const items = timeline.items.filter((item) => item.date === date);
        const isRated = items.some(
          ({ record }) => record.entityType === 'symptomEntry' && isRatedEntry(record),
        );
        const hasAlarm = [...timeline.medicationsById.values()].some(
          (medication) => medication.alarmOn && isActive(medication),
        );
        const emptyTitle = `${dayName}の記録はまだありません`;
        // Each morning starts empty, and the illustration would push the first dose out of view.
        const hasIllustration = items.length === 0 && timeline.medicationsById.size === 0;
        return (
          <>
            {date !== today && (
              <Button
                isCompact
                variant="outline"
                icon="calendar-today"
                label="今日に戻る"
                onPress={() => onSelectDate(today)}
              />
            )}
            {hasIllustration ? (
              <EmptyState
                title={emptyTitle}
                message={'少しずつ残しておくと、\n診察のときに伝えやすくなります'}
              >
                <QuickAdd date={date} />
              </EmptyState>
            ) : (
              <QuickAdd date={date} />
            )}
            {!isRated && <SymptomFreePrompt date={date} dayName={dayName} />}
            <HomeDoseCard date={date} />
            {hasAlarm && <NotificationBanner />}
            {date === today && <NextVisitCard />}
            {!hasIllustration && (
              <Section title={`${dayName}の記録`}>
                {items.length > 0 ? (
                  <TimelineList items={items} timeline={timeline} />
                ) : (
                  <Card>
                    <AppText isMuted>{emptyTitle}</AppText>
                  </Card>
                )}
              </Section>
            )}
          </>
        );
      }}
    </QueryView>
  );
}
