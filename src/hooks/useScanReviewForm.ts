import { useState } from 'react';
import type { ScannedDrug } from '../domain/jahis/notebook';
import { createReviewItems, parseReviewItems } from '../domain/jahis/scanReview';
import { createMedicationDrafts } from '../domain/medicines/medication';
import type { Medication } from '../domain/records';
import { loadDrugProducts } from '../services/catalog/drugCatalog';
import { showToast } from '../stores/toastStore';
import { useToday } from './useClock';
import { useEnableAlarms } from './useEnableAlarms';
import { useForm } from './useForm';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';

/** The form that saves the selected scanned drugs as medicines of the active profile. */
export function useScanReviewForm(
  drugs: readonly ScannedDrug[],
  medications: readonly Medication[],
) {
  const { recordStore, clock, createId, haptics } = useRuntime();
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
      const context = { now: clock.now(), createId };
      await recordStore.saveRecords(
        medicines.flatMap(({ details, regimen }) =>
          createMedicationDrafts(profile.id, details, regimen, context),
        ),
      );
      haptics.signalSuccess();
      showToast(`お薬を${medicines.length}件追加しました`);
      if (medicines.some(({ regimen }) => regimen.alarmOn)) void enableAlarms();
    },
  });
}
