import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones, type Tone } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { NotebookIllustration } from './NotebookIllustration';

interface EmptyStateProps {
  title: string;
  /** Its line breaks are dropped in a narrow window. */
  message: string;
  /** Without an icon, the notebook illustration is shown. */
  icon?: IconName;
  tone?: Tone;
  /** The controls that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone = 'primary', children }: EmptyStateProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {icon ? (
          <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} size={sizes.touchTarget} color={tones[tone].color} />
          </View>
        ) : (
          <NotebookIllustration />
        )}
        <AppText
          role="heading"
          variant={isNarrow ? 'body' : 'heading'}
          isBold
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="secondary" isMuted align="center">
          {isNarrow ? message.replaceAll('\n', '') : message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl, gap: spacing.gutter },
  summary: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  title: { marginTop: spacing.md },
});
