import { useState } from 'react';
import type { FormResult } from '../domain/input';
import type { Content, Draft, EntityType, RecordLocator, RecordOf } from '../domain/records';
import { showToast } from '../stores/toastStore';
import { DELETION_FAILURE_MESSAGE, useAction } from './useAction';
import { useForm } from './useForm';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';

interface RecordFormOptions<Type extends EntityType, Values> {
  entityType: Type;
  /** The record to edit, or `undefined` to create one for the active profile. */
  record: RecordOf<Type> | undefined;
  initialValues: Values;
  parse(values: Values, now: Date): FormResult<Content<RecordOf<Type>>>;
}

/** A form that saves one record of the active profile, and deletes it with undo. */
export function useRecordForm<Type extends EntityType, Values extends object>(
  options: RecordFormOptions<Type, Values>,
) {
  const { entityType, record, initialValues, parse } = options;
  const { recordStore, createId, haptics } = useRuntime();
  const profile = useActiveProfile();
  const [locator] = useState<RecordLocator>(
    () => record ?? { entityType, id: createId(), profileId: profile.id },
  );

  const form = useForm({
    initialValues,
    parse,
    save: async (content) => {
      await recordStore.saveRecords([{ ...locator, ...content } as unknown as Draft]);
      haptics.signalSuccess();
      showToast('記録を保存しました');
    },
  });

  const deletion = useAction(async (deleted: RecordOf<Type>) => {
    await recordStore.deleteRecords([deleted]);
    showToast('記録を削除しました', () => recordStore.saveRecords([deleted as Draft]));
    form.complete();
  }, DELETION_FAILURE_MESSAGE);

  return { ...form, deleteRecord: record && (() => deletion.run(record)) };
}
