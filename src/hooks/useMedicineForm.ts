import { useState } from 'react';
import {
  createMedicationDrafts,
  findActiveDuplicate,
  getDefaultRoute,
  type Route,
} from '../domain/medicines/medication';
import {
  editMedication,
  parseMedicineInput,
  type MedicineInput,
  type ParsedMedicine,
} from '../domain/medicines/medicineInput';
import { createRegimenInput, type RegimenInput } from '../domain/medicines/regimen';
import type { Medication } from '../domain/records';
import type { Medicines } from '../services/queries/treatment';
import { useToday } from './useClock';
import { useEnableAlarms } from './useEnableAlarms';
import { useForm } from './useForm';
import { useActiveProfile } from './useProfiles';
import { useTreatmentWriter } from './useTreatment';

export interface MedicineFormOptions {
  medicines: Medicines;
  /** The medicine to edit, or `undefined` to add one. */
  medication: Medication | undefined;
  initialValues: MedicineInput;
  /** Whether the name may set the route, and the route the regimen, until the user sets them. */
  isGuided: boolean;
}

export function useMedicineForm({ medication, initialValues, ...options }: MedicineFormOptions) {
  const profileId = useActiveProfile().id;
  const today = useToday();
  const { getContext, readSchedules, saveChanges } = useTreatmentWriter();
  const enableAlarms = useEnableAlarms();
  const [isRouteAutomatic, setIsRouteAutomatic] = useState(options.isGuided);
  const [isRegimenAutomatic, setIsRegimenAutomatic] = useState(options.isGuided);
  const [regimenKey, setRegimenKey] = useState(0);
  // Read once, so that a medicine does not become its own duplicate when it is saved.
  const [otherMedications] = useState(() => {
    const { medications } = options.medicines;
    const others = medications.filter(({ id }) => id !== medication?.id);
    // Two phones can each have added the medicine. Both copies stay editable.
    return others.filter((other) => !medication || !findActiveDuplicate([other], medication));
  });

  async function saveMedicine(parsed: ParsedMedicine) {
    if (medication) {
      const changes = editMedication(await readSchedules(), medication, parsed, getContext());
      await saveChanges(changes, 'お薬を保存しました');
    } else {
      const saved = createMedicationDrafts(profileId, parsed.details, parsed.regimen, getContext());
      await saveChanges({ saved, deleted: [] }, 'お薬を追加しました');
    }
    if (parsed.regimen.alarmOn && !medication?.alarmOn) await enableAlarms();
  }

  const form = useForm({
    initialValues,
    parse: (values) => parseMedicineInput(values, otherMedications),
    save: saveMedicine,
  });

  function applyRoute(route: Route) {
    if (route === form.values.route) return;
    form.setValue('route', route);
    if (!isRegimenAutomatic) return;
    form.setValue('regimen', createRegimenInput(route, today));
    setRegimenKey(regimenKey + 1);
  }

  return {
    ...form,
    duplicate: findActiveDuplicate(otherMedications, form.values),
    /** Changes when the regimen's text is replaced. */
    regimenKey,
    setName(name: string) {
      if (isRouteAutomatic) applyRoute(getDefaultRoute(name));
      form.setValue('name', name);
    },
    setRoute(route: Route) {
      setIsRouteAutomatic(false);
      applyRoute(route);
    },
    setRegimen(regimen: RegimenInput) {
      setIsRegimenAutomatic(false);
      form.setValue('regimen', regimen);
    },
  };
}
