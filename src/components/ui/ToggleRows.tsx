import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Omit<ListRowProps, 'trailing' | 'onPress' | 'accessibility'> {
  isChecked: boolean;
  onChange(isChecked: boolean): unknown;
}

function ToggleRow({
  role,
  isChecked,
  onChange,
  ...props
}: ToggleRowProps & Pick<ListRowProps, 'trailing'> & { role: 'checkbox' | 'radio' | 'switch' }) {
  return (
    <ListRow
      {...props}
      accessibility={{ role, 'aria-checked': isChecked }}
      onPress={() => onChange(!isChecked)}
    />
  );
}

const getMarkColor = (isChecked: boolean) => (isChecked ? colors.primary : colors.inputBorder);

export function CheckboxRow(props: ToggleRowProps) {
  const icon = props.isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
  const mark = <Icon name={icon} size={sizes.iconLarge} color={getMarkColor(props.isChecked)} />;
  return <ToggleRow {...props} role="checkbox" trailing={mark} />;
}

export function RadioRow(props: ToggleRowProps) {
  const icon = props.isChecked ? 'check-circle' : 'circle-outline';
  const mark = <Icon name={icon} color={getMarkColor(props.isChecked)} />;
  return <ToggleRow {...props} role="radio" trailing={mark} />;
}

/** The whole row toggles, which needs less precision than the platform's switch. */
export function SwitchRow(props: ToggleRowProps) {
  const track = (
    <View style={[styles.track, props.isChecked && styles.checkedTrack]}>
      <View style={styles.thumb}>
        {props.isChecked && <Icon name="check" size={sizes.iconSmall} color={colors.primary} />}
      </View>
    </View>
  );
  return <ToggleRow {...props} role="switch" trailing={track} />;
}

const styles = StyleSheet.create({
  track: {
    width: sizes.badgeLarge,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
