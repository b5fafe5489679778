import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { splitIntoChunks } from '../../domain/collections';
import type { SelectedSymptom, SymptomEntryInput } from '../../domain/symptoms/symptomEntry';
import { PAIN_CRISIS_ID, type Symptom } from '../../domain/symptoms/symptomTypes';
import { useIsNarrow } from '../../hooks/useFontScale';
import type { Form } from '../../hooks/useForm';
import { Button } from '../ui/Button';
import { CrisisFields } from './CrisisFields';
import { SeverityPanel } from './SeverityPanel';
import { SymptomTile } from './SymptomTile';
import { SymptomTypeSheet } from './SymptomTypeSheet';

interface SymptomGridProps {
  symptoms: Symptom[];
  form: Form<SymptomEntryInput>;
}

/** Symptom tiles, with the severity panel of each selected one under its row. */
export function SymptomGrid({ symptoms, form }: SymptomGridProps) {
  const [isAdding, setIsAdding] = useState(false);
  const columnCount = useIsNarrow() ? 2 : 3;
  const { items } = form.values;
  const findItem = (id: string) => items.find((item) => item.symptomTypeId === id);
  const setItems = (nextItems: SelectedSymptom[]) => form.setValue('items', nextItems);

  const toggleSymptom = (id: string) =>
    setItems(
      findItem(id)
        ? items.filter((item) => item.symptomTypeId !== id)
        : [...items, { symptomTypeId: id }],
    );

  const setSeverity = (id: string, severity: number) =>
    setItems(items.map((item) => (item.symptomTypeId === id ? { ...item, severity } : item)));

  function selectNewSymptom(id: string) {
    setIsAdding(false);
    toggleSymptom(id);
  }

  const visibleSymptoms = symptoms.filter((symptom) => !symptom.isArchived || findItem(symptom.id));
  return (
    <>
      {splitIntoChunks(visibleSymptoms, columnCount).map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          <View style={styles.row}>
            {Array.from({ length: columnCount }, (_, index) => row[index]).map((symptom, index) => (
              <View key={symptom?.id ?? index} style={styles.cell}>
                {symptom && (
                  <SymptomTile
                    symptom={symptom}
                    isChecked={!!findItem(symptom.id)}
                    onPress={() => toggleSymptom(symptom.id)}
                  />
                )}
              </View>
            ))}
          </View>
          {row
            .filter(({ id }) => findItem(id))
            .map(({ id, label }) => (
              <SeverityPanel
                key={id}
                label={label}
                severity={findItem(id)?.severity}
                isRequiredShown={!!form.errors.items}
                onChange={(severity) => setSeverity(id, severity)}
              >
                {id === PAIN_CRISIS_ID && <CrisisFields form={form} />}
              </SeverityPanel>
            ))}
        </Fragment>
      ))}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="outline"
          icon="plus"
          label="ほかの症状を追加"
          onPress={() => setIsAdding(true)}
        />
        {symptoms.some((symptom) => !symptom.clinicalTerm) && (
          <Button
            isCompact
            variant="text"
            label="追加した症状を整理"
            onPress={() => router.push('/symptom-types')}
          />
        )}
      </View>
      {isAdding && (
        <SymptomTypeSheet
          symptoms={symptoms}
          onSaved={selectNewSymptom}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
