import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={sizes.iconMedium} color={colors.error} />
      <AppText variant="secondary" color={colors.error} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
