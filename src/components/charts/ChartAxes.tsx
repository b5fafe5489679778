import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { formatShortDate } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { AppText, useTextStyle } from '../ui/AppText';
import { INFUSION_COLOR, InfusionMarks } from './Marks';
import type { Plot } from './plot';

export const axisTextOptions = {
  variant: 'caption',
  color: colors.textSecondary,
  maxScale: MAX_COMPACT_FONT_SCALE,
} as const;

interface ChartAxesProps {
  plot: Plot;
  infusionDates?: readonly LocalDate[];
}

/** The rules, labels and infusion marks behind a chart's series. */
export const ChartAxes = memo(function ChartAxes({ plot, infusionDates = [] }: ChartAxesProps) {
  const { left, right, top, bottom, valueTicks, dateTicks, dateLabelWidth, getX, getY } = plot;
  const { lineHeight } = useTextStyle(axisTextOptions);
  const rules = valueTicks.map(({ value }) => `M${left} ${getY(value)}H${right}`);
  const dateMarks = dateTicks.map((date) => `M${getX(date)} ${bottom}v${spacing.xs}`);
  const infusionTips = infusionDates.map((date) => ({ x: getX(date), y: top - spacing.xs }));
  return (
    <>
      <Svg {...plot.canvas} style={styles.layer}>
        <Path d={rules.join('')} stroke={colors.border} />
        <Path
          d={`M${left} ${bottom}H${right}${dateMarks.join('')}`}
          stroke={colors.controlBorder}
        />
        {infusionTips.length > 0 && (
          <>
            <Path
              d={infusionTips.map(({ x, y }) => `M${x} ${y}V${bottom}`).join('')}
              stroke={INFUSION_COLOR}
              strokeDasharray={[spacing.xxs, spacing.xs]}
            />
            <InfusionMarks points={infusionTips} />
          </>
        )}
      </Svg>
      {valueTicks.map(({ value, label }) => (
        <AppText
          key={value}
          {...axisTextOptions}
          align="right"
          style={[styles.layer, { top: getY(value) - lineHeight / 2, width: left - spacing.xs }]}
        >
          {label}
        </AppText>
      ))}
      {dateTicks.map((date) => (
        <AppText
          key={date}
          {...axisTextOptions}
          align="center"
          style={[
            styles.layer,
            {
              top: plot.canvas.height - spacing.xxs,
              left: getX(date) - dateLabelWidth / 2,
              width: dateLabelWidth,
            },
          ]}
        >
          {formatShortDate(date)}
        </AppText>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
