import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { formatTime } from '../../domain/dateFormat';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from './AppText';
import { ListRow, type ListRowProps } from './ListRow';

/** A record's row in a day's list. In a narrow window its time moves into the subtitle. */
export function TimelineRow({ at, ...row }: ListRowProps & { at: string }) {
  const time = formatTime(at);
  if (useIsNarrow()) {
    return (
      <ListRow
        subtitleLineCount={2}
        {...row}
        subtitle={[time, row.subtitle].filter(Boolean).join('・')}
      />
    );
  }
  const leading = (
    <AppText variant="secondary" isMuted maxScale={MAX_COMPACT_FONT_SCALE} style={styles.time}>
      {time}
    </AppText>
  );
  return <ListRow subtitleLineCount={2} leading={leading} {...row} />;
}

const styles = StyleSheet.create({ time: { minWidth: sizes.badge } });
