import { useLocalSearchParams } from 'expo-router';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { DoseLogScreen } from '../../../components/medicines/DoseLogScreen';
import { MedicinesLoader } from '../../../components/medicines/MedicinesLoader';
import { NewDoseForm } from '../../../components/medicines/NewDoseForm';
import { NoMedicines } from '../../../components/medicines/NoMedicines';
import { ProfileScope } from '../../../components/medicines/ProfileScope';
import { ActiveProfileChip } from '../../../components/profiles/ProfileChip';
import { isActive } from '../../../domain/medicines/medication';
import type { DoseLog } from '../../../domain/records';
import type { Medicines } from '../../../services/queries/treatment';

const TITLE = 'お薬を記録';

/** Opens the log that the parameters name, or records a new dose, of `medicationId` if given. */
export default function RecordDoseRoute() {
  const { profileId, medicationId } = useLocalSearchParams<{
    profileId?: string;
    medicationId?: string;
  }>();

  function renderLog(log: DoseLog, { medications }: Medicines) {
    const medication = medications.find(({ id }) => id === log.medicationId);
    return medication && <DoseLogScreen log={log} medication={medication} />;
  }

  function renderNewDose({ medications, schedules }: Medicines) {
    const options = medications.filter((medication) =>
      medicationId ? medication.id === medicationId : isActive(medication),
    );
    if (options.length > 0) return <NewDoseForm medications={options} schedules={schedules} />;
    return (
      <StackScreen title={TITLE} headerRight={<ActiveProfileChip />}>
        <NoMedicines />
      </StackScreen>
    );
  }

  return (
    <ProfileScope profileId={profileId}>
      <RecordLoader entityType="doseLog" title={TITLE}>
        {(log) => (
          <MedicinesLoader title={TITLE}>
            {(medicines) => (log ? renderLog(log, medicines) : renderNewDose(medicines))}
          </MedicinesLoader>
        )}
      </RecordLoader>
    </ProfileScope>
  );
}
