import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatDay, formatShortDate } from '../../domain/dateFormat';
import type { Infusion, InfusionStatistics } from '../../domain/statistics/infusions';
import { useOpenDate } from '../../hooks/useTrends';
import { DoseStatusBadge } from '../medicines/DoseStatusBadge';
import { Card, Divider } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { ListRow } from '../ui/ListRow';
import { FigureRow } from './FigureRow';
import type { Figure } from './trend';

function listFigures({ dates, plannedCount, receivedCount }: InfusionStatistics): Figure[] {
  const latestDate = dates.at(-1);
  return [
    plannedCount > 0 && {
      label: '受けた回数',
      value: `${receivedCount}`,
      suffix: `/${plannedCount}回`,
    },
    // The two differ when an infusion answered no scheduled dose.
    dates.length !== receivedCount && {
      label: '点滴した日',
      value: `${dates.length}`,
      suffix: '日',
    },
    latestDate !== undefined && { label: '前回', value: formatShortDate(latestDate) },
  ].filter((figure) => figure !== false);
}

function describeInfusion({ plannedDate, actualDate, intervalDays, note }: Infusion): string {
  const isMoved = plannedDate && actualDate && plannedDate !== actualDate;
  const timing = [
    intervalDays && `前回から${intervalDays}日`,
    isMoved && `予定は${formatShortDate(plannedDate)}`,
  ];
  return [timing.filter(Boolean).join('・'), note].filter(Boolean).join('\n');
}

export function InfusionHistoryCard({ infusions }: { infusions: InfusionStatistics }) {
  const openDate = useOpenDate();
  return (
    <Card>
      <CardHeading icon="iv-bag" tone="medicine" title="点滴" />
      <FigureRow figures={listFigures(infusions)} />
      <View style={styles.rows}>
        {[...infusions.items].reverse().map((infusion, index) => {
          const date = infusion.actualDate ?? infusion.plannedDate;
          return (
            date && (
              <Fragment key={index}>
                <Divider />
                <ListRow
                  title={formatDay(date)}
                  subtitle={describeInfusion(infusion)}
                  trailing={<DoseStatusBadge status={infusion.status} route="infusion" />}
                  onPress={() => openDate(date)}
                />
              </Fragment>
            )
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginBottom: -spacing.md } });
