import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getDefaultMealTime, getDefaultSlot, mealSlots, type MealSlot } from '../domain/meals/meal';
import { parseMealInput, toMealInput } from '../domain/meals/mealInput';
import type { Meal } from '../domain/records';
import { prepareMealUndo, saveMeal } from '../services/meals/mealWriter';
import { showToast } from '../stores/toastStore';
import { DELETION_FAILURE_MESSAGE, useAction } from './useAction';
import { useForm } from './useForm';
import { useActiveProfile } from './useProfiles';
import { useDefaultRecordTime } from './useRecordParams';
import { useRuntime } from './useRuntime';

/** The slot and time of a new meal, from the route's `slot` and `date` parameters. */
function useMealDefaults() {
  const { clock } = useRuntime();
  const params = useLocalSearchParams<{ slot?: string }>();
  const time = useDefaultRecordTime();
  const slot = mealSlots.find((candidate) => candidate === params.slot) ?? getDefaultSlot(time);
  const [openedAt] = useState(() => clock.now());
  const getSlotTime = (chosenSlot: MealSlot) => getDefaultMealTime(chosenSlot, time, openedAt);
  return { slot, at: getSlotTime(slot), getSlotTime };
}

/** Unlike `useRecordForm`, it writes the photo with the record, and its undo restores both. */
export function useMealForm(meal: Meal | undefined) {
  const runtime = useRuntime();
  const profile = useActiveProfile();
  const [locator] = useState(
    () => meal ?? ({ entityType: 'meal', id: runtime.createId(), profileId: profile.id } as const),
  );

  const defaults = useMealDefaults();
  const form = useForm({
    initialValues: toMealInput(meal, defaults),
    parse: parseMealInput,
    save: async ({ photoBytes, ...content }) => {
      const isPhotoErased = meal?.photoRemoteKey !== content.photoRemoteKey;
      const undo = meal && isPhotoErased ? await prepareMealUndo(runtime, meal) : undefined;
      await saveMeal(runtime, { ...locator, ...content }, photoBytes);
      runtime.haptics.signalSuccess();
      showToast('記録を保存しました', undo);
    },
  });

  const deletion = useAction(async (deleted: Meal) => {
    const undo = await prepareMealUndo(runtime, deleted);
    await runtime.recordStore.deleteRecords([deleted]);
    showToast('記録を削除しました', undo);
    form.complete();
  }, DELETION_FAILURE_MESSAGE);

  /** A new meal's time follows its slot until the user picks a time. */
  function selectSlot(slot: MealSlot) {
    const isDefaultTime =
      form.values.at.getTime() === defaults.getSlotTime(form.values.slot).getTime();
    if (!meal && isDefaultTime) form.setValue('at', defaults.getSlotTime(slot));
    form.setValue('slot', slot);
  }

  return { ...form, selectSlot, deleteRecord: meal && (() => deletion.run(meal)) };
}
