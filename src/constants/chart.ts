export const chartSizes = {
  plotHeight: 120,
  tallPlotHeight: 168,
  /** Space above the plot, for infusion marks and the upper half of the top label. */
  topInset: 16,
  /** Space after the plot, for the right half of the last date label. */
  rightInset: 6,
  /** The width of `12/28` with its margins, at the standard font size. */
  dateLabelWidth: 38,
  digitWidth: 7.5,
  lineWidth: 1.75,
  maxBarWidth: 22,
  legendMark: 14,
  proportionBar: 10,
} as const;
