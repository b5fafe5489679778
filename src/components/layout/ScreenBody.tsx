import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';

interface ScreenBodyProps {
  children: ReactNode;
  /** Space for whatever covers the bottom of the scroll view. */
  bottomInset?: number;
}

export function ScreenBody({ children, bottomInset = 0 }: ScreenBodyProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        screenStyles.column,
        screenStyles.content,
        { paddingBottom: spacing.xl + bottomInset },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** For screens that replace `ScreenBody` with a list of their own. */
export const screenStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  content: { gap: spacing.md, paddingVertical: spacing.lg },
});
