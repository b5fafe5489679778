import { useFormik } from 'formik';
import { useState } from 'react';
import type { FieldErrors, FormResult } from '../domain/input';
import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

interface FormOptions<Values, Parsed> {
  initialValues: Values;
  /** A pure function from `domain`. */
  parse(values: Values, now: Date): FormResult<Parsed>;
  /** Resolve to `false` to keep the form open. */
  save(parsed: Parsed): Promise<unknown>;
}

/** What `FormScreen` needs of a form. */
export interface FormStatus {
  errors: FieldErrors;
  isDirty: boolean;
  isSaving: boolean;
  /** True once the form was saved or closed, after which leaving it loses nothing. */
  isComplete: boolean;
  submit(): Promise<void>;
}

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

/** Formik state with messages from `parse`. Messages appear after the first attempt to save. */
export function useForm<Values extends object, Parsed>(options: FormOptions<Values, Parsed>) {
  const { clock } = useRuntime();
  const [initialValues] = useState(options.initialValues);
  const [isComplete, setIsComplete] = useState(false);

  const formik = useFormik({
    initialValues,
    validate: (values) => options.parse(values, clock.now()).errors,
    onSubmit: async (values) => {
      const result = options.parse(values, clock.now());
      if (!result.errors) setIsComplete((await options.save(result.value)) !== false);
    },
  });
  const submission = useAction(async () => {
    if (!isComplete) await formik.submitForm();
  });
  const errors = formik.submitCount > 0 ? (formik.errors as FieldErrors) : {};

  function setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
    void formik.setFieldValue(name, value);
  }

  return {
    values: formik.values,
    errors,
    isDirty: formik.dirty,
    isSaving: submission.isRunning,
    isComplete,
    submit: submission.run,
    complete: () => setIsComplete(true),
    setValue,
    /** Props for an uncontrolled `TextField` or `NumberField`. */
    getTextProps: (name: TextFieldName<Values>) => ({
      defaultValue: formik.values[name] as string,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      error: errors[name],
    }),
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values, unknown>>;
