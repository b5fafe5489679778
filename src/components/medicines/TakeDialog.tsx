import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { canSnooze } from '../../domain/doses/doseAgenda';
import type { Dose } from '../../domain/doses/doses';
import { getTakeAllLabel, getTakeLabel, isActive } from '../../domain/medicines/medication';
import { addHonorific } from '../../domain/profiles';
import type { DoseSchedule } from '../../domain/records';
import { SNOOZE_MINUTES } from '../../domain/reminders/snooze';
import { useNow, useToday } from '../../hooks/useClock';
import { useMoveDoses, type MoveScope } from '../../hooks/useDoseActions';
import { goBack } from '../../hooks/useLeaveGuard';
import { useActiveProfile } from '../../hooks/useProfiles';
import { useTakeDialog } from '../../hooks/useTakeDialog';
import { StackScreen } from '../layout/StackScreen';
import { ActiveProfileChip } from '../profiles/ProfileChip';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { DoseNoteField } from './DoseNoteField';
import { MoveDoseSheet } from './MoveDoseSheet';
import { TakeDoseCard } from './TakeDoseCard';

export const TAKE_DIALOG_TITLE = 'お薬の確認';

interface TakeDialogProps {
  doses: [Dose, ...Dose[]];
  schedules: DoseSchedule[];
}

export function TakeDialog({ doses, schedules }: TakeDialogProps) {
  const { displayName } = useActiveProfile();
  const now = useNow();
  const today = useToday();
  const dialog = useTakeDialog(doses);
  const [isMoving, setIsMoving] = useState(false);
  const { openDoses, answerDoses } = dialog;
  const [firstDose] = openDoses;
  const infusions = openDoses.filter(({ medication }) => medication.route === 'infusion');
  const [infusion] = infusions;
  const move = useMoveDoses(infusions, dialog.complete);
  const isSingle = openDoses.length === 1;

  function moveInfusions(date: LocalDate, scope: MoveScope) {
    setIsMoving(false);
    return move.run(date, scope);
  }

  const footer = firstDose ? (
    <>
      <Button
        icon={isSingle ? 'check' : 'check-all'}
        label={isSingle ? getTakeLabel(firstDose.medication.route) : getTakeAllLabel(openDoses)}
        isBusy={dialog.isSaving}
        onPress={() => answerDoses(openDoses, 'taken')}
      />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="outline"
          label={isSingle ? 'スキップ' : 'すべてスキップ'}
          style={styles.button}
          onPress={() => answerDoses(openDoses, 'skipped')}
        />
        {canSnooze(firstDose, now) && (
          <Button
            isCompact
            variant="outline"
            label={`${SNOOZE_MINUTES}分後に再通知`}
            style={styles.button}
            onPress={dialog.snoozeDoses}
          />
        )}
      </View>
    </>
  ) : (
    <Button label="閉じる" variant="outline" onPress={goBack} />
  );

  return (
    <StackScreen title={TAKE_DIALOG_TITLE} headerRight={<ActiveProfileChip />} footer={footer}>
      <View>
        <AppText isMuted>{`${addHonorific(displayName)}の予定`}</AppText>
        <AppText role="heading" variant="title">
          {formatRelativeDateTime(doses[0].dueAt, today)}
        </AppText>
      </View>
      {doses.map((dose) => (
        <TakeDoseCard
          key={dose.id}
          dose={dose}
          onAnswer={isSingle ? undefined : (status) => answerDoses([dose], status)}
        />
      ))}
      {infusion && isActive(infusion.medication) && (
        <Button
          isCompact
          variant="outline"
          icon="calendar-edit"
          label="予定の日を変える"
          onPress={() => setIsMoving(true)}
        />
      )}
      {firstDose && (
        <DateTimeField
          label={`実際に${getTakeLabel(firstDose.medication.route)}日時`}
          isPastOnly
          value={dialog.takenAt}
          error={dialog.timeError}
          onChange={dialog.setTakenAt}
        />
      )}
      {infusion && (
        <DoseNoteField
          route="infusion"
          error={dialog.noteError}
          onChangeText={dialog.setNoteText}
        />
      )}
      {infusion && isMoving && (
        <MoveDoseSheet
          dose={infusion}
          schedules={schedules}
          onMove={moveInfusions}
          onClose={() => setIsMoving(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
