import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, sizes } from '../../constants/theme';

export function NotebookIllustration() {
  return (
    <Svg aria-hidden width={sizes.illustration} height={sizes.illustration} viewBox="0 0 128 128">
      <Circle cx={64} cy={64} r={62} fill={colors.primaryTint} />
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Rect
          x={28}
          y={20}
          width={72}
          height={90}
          rx={10}
          fill={colors.surface}
          stroke={colors.brand}
        />
        <Path d="M46 14v12M64 14v12M82 14v12" stroke={colors.brand} />
        <Path d="M39 64h12l6-16 10 30 6-14h16" stroke={colors.primary} />
        <Path d="M40 89h34M40 98h22" stroke={colors.controlBorder} />
      </G>
    </Svg>
  );
}
