import { useLocalSearchParams } from 'expo-router';
import { MedicineDetail } from '../../../components/medicines/MedicineDetail';
import { MedicinesLoader } from '../../../components/medicines/MedicinesLoader';

export default function MedicineDetailRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <MedicinesLoader title="お薬の詳細">
      {({ medications, schedules }) => {
        const medication = medications.find((other) => other.id === id);
        return medication && <MedicineDetail medication={medication} schedules={schedules} />;
      }}
    </MedicinesLoader>
  );
}
