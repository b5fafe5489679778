import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { formatRelativeDateTime, formatTime } from '../../domain/dateFormat';
import { toLocalDate, type LocalDate } from '../../domain/dates';
import { getUpcomingRange, listDoseGroups, type DoseGroup } from '../../domain/doses/doseAgenda';
import { getTakeAllLabel, getTakeLabel } from '../../domain/medicines/medication';
import { formatAmount } from '../../domain/medicines/regimenText';
import { useNow, useToday } from '../../hooks/useClock';
import { useTakeDoses } from '../../hooks/useDoseActions';
import { useActiveProfile } from '../../hooks/useProfiles';
import { useTreatment } from '../../hooks/useTreatment';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Touchable } from '../ui/Touchable';
import { openDoses } from './doseRoutes';
import { routeIcons } from './medicineIcons';

const kindLabels = { missed: '未記録', next: '次のお薬', later: 'このあと' };

/** The unanswered doses of `date`. Answered doses are in the timeline. */
export function HomeDoseCard({ date }: { date: LocalDate }) {
  const now = useNow();
  const today = useToday();
  const query = useTreatment(date === today ? getUpcomingRange(date) : { from: date, to: date });
  if (query.isPending) return null;
  return (
    <QueryView query={query}>
      {(treatment) => {
        const groups = listDoseGroups(treatment, date, now);
        if (groups.length === 0) return null;
        return (
          <RowGroup>
            {groups.map((group) =>
              group.kind === 'later' ? (
                <LaterDoses key={group.dueAt} group={group} />
              ) : (
                <OpenDoses key={group.dueAt} group={group} date={date} />
              ),
            )}
          </RowGroup>
        );
      }}
    </QueryView>
  );
}

function OpenDoses({ group, date }: { group: DoseGroup; date: LocalDate }) {
  const { dueAt, doses, kind, isAnswerable } = group;
  const profileId = useActiveProfile().id;
  const today = useToday();
  const taking = useTakeDoses();
  const time =
    toLocalDate(dueAt) === date ? formatTime(dueAt) : formatRelativeDateTime(dueAt, today);
  const isSingle = doses.length === 1;
  return (
    <View>
      {doses.map((dose) => {
        const { name, route } = dose.medication;
        return (
          <ListRow
            key={dose.id}
            icon={routeIcons[route]}
            tone="medicine"
            title={name}
            subtitle={`${kindLabels[kind]}・${time}・${formatAmount(dose)}`}
            onPress={() => openDoses(profileId, doses)}
            action={
              isAnswerable && (
                <Button
                  isCompact
                  variant={kind === 'next' && isSingle ? 'primary' : 'outline'}
                  label={getTakeLabel(route)}
                  accessibilityLabel={`${time}の${name}を${getTakeLabel(route)}`}
                  onPress={() => taking.run([dose])}
                />
              )
            }
          />
        );
      })}
      {isAnswerable && !isSingle && (
        <Button
          isCompact
          variant={kind === 'next' ? 'primary' : 'outline'}
          icon="check-all"
          label={`${time}の分を${getTakeAllLabel(doses)}`}
          style={styles.takeAll}
          onPress={() => taking.run(doses)}
        />
      )}
    </View>
  );
}

function LaterDoses({ group: { dueAt, doses, kind } }: { group: DoseGroup }) {
  const profileId = useActiveProfile().id;
  const names = doses.map((dose) => dose.medication.name).join('、');
  return (
    <Touchable onPress={() => openDoses(profileId, doses)} style={styles.later}>
      <AppText variant="secondary" isMuted style={styles.laterText}>
        {`${kindLabels[kind]} ${formatTime(dueAt)}・${names}`}
      </AppText>
      <Icon name="chevron-right" size={sizes.iconMedium} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  takeAll: { marginBottom: spacing.md },
  later: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  laterText: { flex: 1 },
});
