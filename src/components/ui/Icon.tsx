import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';
import { colors, sizes } from '../../constants/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = sizes.icon, color = colors.textSecondary }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
