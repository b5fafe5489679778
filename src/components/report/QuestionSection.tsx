import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ReportForm } from '../../hooks/useReportForm';
import { recordLimits } from '../../types/recordLimits';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';

export function QuestionSection({ form }: { form: ReportForm }) {
  const { questions, setQuestions } = form;
  // The fields are uncontrolled, so a removal remounts them with the remaining texts.
  const [removalCount, setRemovalCount] = useState(0);
  const [focusIndex, setFocusIndex] = useState<number>();

  function addQuestion() {
    setFocusIndex(questions.length);
    setQuestions([...questions, '']);
  }

  function removeQuestion(removedIndex: number) {
    setFocusIndex(undefined);
    setRemovalCount(removalCount + 1);
    setQuestions(questions.filter((_, index) => index !== removedIndex));
  }

  return (
    <Section title="先生に相談したいこと" hint={`${recordLimits.questionCount}つまで`}>
      <Card style={styles.card}>
        {questions.map((question, index) => (
          <View key={`${removalCount}-${index}`} style={styles.row}>
            <View style={styles.field}>
              <TextField
                label={`相談したいこと ${index + 1}`}
                placeholder="例：点滴の前の数日、手足の痛みがつらい"
                multiline
                isShort
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                autoFocus={index === focusIndex}
                defaultValue={question}
                error={form.errors[`question${index}`]}
                onChangeText={(text) =>
                  setQuestions(
                    questions.map((other, otherIndex) => (otherIndex === index ? text : other)),
                  )
                }
              />
            </View>
            <IconButton
              icon="close"
              label={`相談したいこと ${index + 1} を消す`}
              onPress={() => removeQuestion(index)}
            />
          </View>
        ))}
        {questions.length < recordLimits.questionCount && (
          <Button
            isCompact
            variant="text"
            icon="plus"
            label="追加する"
            accessibilityLabel="相談したいことを追加する"
            onPress={addQuestion}
            style={styles.addButton}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  addButton: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
});
