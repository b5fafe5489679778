import { useState } from 'react';
import { SuggestionChips } from '../ui/Chips';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface SuggestedTextFieldProps extends TextFieldProps {
  suggestions: string[];
  onChangeText(text: string): void;
}

export function SuggestedTextField({ suggestions, ...field }: SuggestedTextFieldProps) {
  // The field is uncontrolled, so a new key is the way to replace its text.
  const [selectionCount, setSelectionCount] = useState(0);

  function selectSuggestion(text: string) {
    field.onChangeText(text);
    setSelectionCount(selectionCount + 1);
  }

  return (
    <>
      <TextField key={selectionCount} {...field} />
      {suggestions.length > 0 && (
        <SuggestionChips
          label={`${field.label}の候補`}
          options={suggestions.map((text) => ({ label: text, value: text }))}
          onSelect={selectSuggestion}
        />
      )}
    </>
  );
}
