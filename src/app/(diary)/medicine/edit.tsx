import { useLocalSearchParams } from 'expo-router';
import { MedicineForm } from '../../../components/medicines/MedicineForm';
import { MedicinesLoader } from '../../../components/medicines/MedicinesLoader';
import { findLatestRegimen } from '../../../domain/doses/schedules';
import { isActive } from '../../../domain/medicines/medication';
import {
  createMedicineInput,
  toMedicineInput,
  type MedicineDefaults,
} from '../../../domain/medicines/medicineInput';
import { useToday } from '../../../hooks/useClock';

/** `id` edits an active medicine or restarts a stopped one. Other parameters prefill a new one. */
export default function MedicineEditRoute() {
  const { id, ...defaults } = useLocalSearchParams<MedicineDefaults & { id?: string }>();
  const today = useToday();
  return (
    <MedicinesLoader title="お薬">
      {(medicines) => {
        const original = medicines.medications.find((medication) => medication.id === id);
        if (id !== undefined && !original) return undefined;
        const initialValues = original
          ? toMedicineInput(original, findLatestRegimen(medicines.schedules, original), today)
          : createMedicineInput(defaults, today);
        return (
          <MedicineForm
            medicines={medicines}
            medication={original && isActive(original) ? original : undefined}
            initialValues={initialValues}
            isGuided={!original && !defaults.unit}
          />
        );
      }}
    </MedicinesLoader>
  );
}
