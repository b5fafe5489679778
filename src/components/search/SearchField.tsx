import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { screenStyles } from '../layout/ScreenBody';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  isEmpty: boolean;
  onChangeText(text: string): void;
}

export function SearchField({ isEmpty, ...props }: SearchFieldProps) {
  // The input is uncontrolled, so clearing it mounts a new one.
  const [clearCount, setClearCount] = useState(0);

  function clearText() {
    setClearCount(clearCount + 1);
    props.onChangeText('');
  }

  return (
    <View style={[screenStyles.column, styles.row]}>
      <View style={styles.field}>
        <TextField
          key={clearCount}
          {...props}
          isLabelHidden
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          leading={<Icon name="magnify" />}
        />
      </View>
      {!isEmpty && <IconButton icon="close-circle" label="入力を消す" onPress={clearText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  field: { flex: 1 },
});
