import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { toLocalDate } from '../../domain/dates';
import { findLatestRegimen, isAsNeeded } from '../../domain/doses/schedules';
import { isActive } from '../../domain/medicines/medication';
import type { DoseSchedule, Medication } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useMedicineActions } from '../../hooks/useMedicineActions';
import { StackScreen } from '../layout/StackScreen';
import { ActiveProfileChip } from '../profiles/ProfileChip';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/ToggleRows';
import { DoseHistory } from './DoseHistory';
import { MedicineFacts } from './MedicineFacts';
import { NextDoseRow } from './NextDoseRow';

interface MedicineDetailProps {
  medication: Medication;
  schedules: DoseSchedule[];
}

export function MedicineDetail({ medication, schedules }: MedicineDetailProps) {
  const today = useToday();
  const { setAlarm, stopMedicine, deleteMedicine } = useMedicineActions(medication);
  const regimen = findLatestRegimen(schedules, medication);
  const isInUse = isActive(medication);
  const isScheduled = isInUse && !isAsNeeded(regimen);
  const { id } = medication;
  const openForm = () => router.push({ pathname: '/medicine/edit', params: { id } });

  const footer = isInUse ? (
    <View style={styles.buttons}>
      <Button label="編集" variant="outline" style={styles.button} onPress={openForm} />
      <Button
        label="記録する"
        style={styles.button}
        onPress={() => router.push({ pathname: '/dose/record', params: { medicationId: id } })}
      />
    </View>
  ) : (
    <Button label="このお薬を再開する" icon="restart" onPress={openForm} />
  );

  return (
    <StackScreen title="お薬の詳細" headerRight={<ActiveProfileChip />} footer={footer}>
      {regimen && toLocalDate(regimen.activeFrom) > today && (
        <Banner
          icon="calendar-arrow-right"
          tone="medicine"
          message="この日にちと時刻は明日からです。今日は変更前の予定のままです。"
        />
      )}
      <MedicineFacts medication={medication} regimen={regimen} />
      {isScheduled && <NextDoseRow medication={medication} />}
      {isInUse && (
        <RowGroup>
          {isScheduled && (
            <SwitchRow
              icon="bell-ring-outline"
              tone="medicine"
              title="アラーム"
              isChecked={medication.alarmOn}
              onChange={setAlarm}
            />
          )}
          <ListRow
            icon="stop-circle-outline"
            title="このお薬を終了する"
            subtitle="これまでの記録は残ります"
            onPress={stopMedicine}
          />
        </RowGroup>
      )}
      {isScheduled && medication.alarmOn && <NotificationBanner />}
      <DoseHistory medication={medication} regimen={regimen} />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="このお薬を削除"
        onPress={deleteMedicine}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1 },
});
