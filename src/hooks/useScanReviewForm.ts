import { useState } from 'react';
import type { ScannedDrug } from '../domain/jahis/notebook';
import { createReviewItems, parseReviewItems } from '../domain/jahis/scanReview';
import { createMedicationDrafts } from '../domain/medicines/medication';
import type { Medication } from '../domain/records';
import { loadDrugProducts } from '../services/catalog/drugCatalog';
import { useToday } from './useClock';
import { useEnableAlarms } from './useEnableAlarms';
import { useForm } from './useForm';
import { useActiveProfile } from './useProfiles';
import { useTreatmentWriter } from './useTreatment';

/** The form that saves the selected scanned drugs as medicines of the active profile. */
export function useScanReviewForm(
  drugs: readonly ScannedDrug[],
  medications: readonly Medication[],
) {
  const { getContext, saveChanges } = useTreatmentWriter();
  const profile = useActiveProfile();
  const today = useToday();
  const enableAlarms = useEnableAlarms();
  const [initialItems] = useState(() =>
    createReviewItems(drugs, { medications, products: loadDrugProducts(), today }),
  );

  return useForm({
    initialValues: { items: initialItems },
    parse: ({ items }) => parseReviewItems(items),
    save: async (medicines) => {
      if (medicines.length === 0) return;
      const context = getContext();
      const saved = medicines.flatMap(({ details, regimen }) =>
        createMedicationDrafts(profile.id, details, regimen, context),
      );
      await saveChanges({ saved, deleted: [] }, `お薬を${medicines.length}件追加しました`);
      if (medicines.some(({ regimen }) => regimen.alarmOn)) void enableAlarms();
    },
  });
}
