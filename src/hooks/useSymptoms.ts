import { getRangeEndingOn, toInstantRange } from '../domain/dates';
import { combineFields } from '../domain/input';
import type { SymptomType } from '../domain/records';
import {
  listSymptoms,
  orderByRecentUse,
  parseSymptomLabel,
  type Symptom,
} from '../domain/symptoms/symptomTypes';
import { showToast } from '../stores/toastStore';
import { useAction } from './useAction';
import { useToday } from './useClock';
import { useForm } from './useForm';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';
import { useStoreQuery } from './useStoreQuery';

const RECENT_DAY_COUNT = 30;

/** Every symptom, with those that the active profile recorded recently first. */
export function useSymptomChoices() {
  const profileId = useActiveProfile().id;
  const range = toInstantRange(getRangeEndingOn(useToday(), RECENT_DAY_COUNT));
  return useStoreQuery(['symptomChoices', profileId, range], async (store) => {
    const symptoms = listSymptoms(await store.readAccountCollection('symptomType'));
    const entries = await store.readRange('symptomEntry', profileId, range);
    return orderByRecentUse(symptoms, entries.reverse());
  });
}

export const useCustomSymptomTypes = () =>
  useStoreQuery(['symptomTypes'], (store) => store.readAccountCollection('symptomType'));

interface SymptomTypeFormOptions {
  /** The type to rename, or `undefined` to add one. */
  symptomType?: SymptomType;
  symptoms: readonly Symptom[];
  onSaved(id: string): void;
}

export function useSymptomTypeForm({ symptomType, symptoms, onSaved }: SymptomTypeFormOptions) {
  const { recordStore, createId } = useRuntime();
  const otherSymptoms = symptoms.filter(({ id }) => id !== symptomType?.id);
  return useForm({
    initialValues: { labelJa: symptomType?.labelJa ?? '' },
    parse: ({ labelJa }) => combineFields({ labelJa: parseSymptomLabel(labelJa, otherSymptoms) }),
    save: async ({ labelJa }) => {
      const id = symptomType?.id ?? createId();
      await recordStore.saveRecords([
        { entityType: 'symptomType', id, code: id, builtIn: false, ...symptomType, labelJa },
      ]);
      onSaved(id);
    },
  });
}

export function useToggleSymptomArchive() {
  const { recordStore } = useRuntime();
  return useAction(async (symptomType: SymptomType) => {
    const archived = !symptomType.archived;
    await recordStore.saveRecords([{ ...symptomType, archived }]);
    showToast(archived ? '非表示にしました' : '表示に戻しました', () =>
      recordStore.saveRecords([symptomType]),
    );
  });
}
