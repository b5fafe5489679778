import type { Tone } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const FAILURE_MESSAGE = '設定を開けませんでした。端末の「設定」アプリから変更してください';

export function PermissionSection() {
  const { openExactAlarmSettings } = useRuntime().systemSettings;
  return (
    <Section title="通知とカレンダー">
      <RowGroup>
        <PermissionRow
          service="notificationScheduler"
          icon="bell-outline"
          tone="medicine"
          title="通知"
        />
        {openExactAlarmSettings && <ExactAlarmRow openSettings={openExactAlarmSettings} />}
        <PermissionRow
          service="calendar"
          icon="calendar-month-outline"
          tone="visit"
          title="カレンダー"
        />
      </RowGroup>
    </Section>
  );
}

interface PermissionRowProps {
  service: 'notificationScheduler' | 'calendar';
  icon: IconName;
  tone: Tone;
  title: string;
}

function PermissionRow({ service, ...row }: PermissionRowProps) {
  const { systemSettings } = useRuntime();
  const { status, request } = usePermission(service);
  const isDenied = status === 'denied';
  const grant = useAction(
    () => (isDenied ? systemSettings.openAppSettings() : request()),
    FAILURE_MESSAGE,
  );

  if (status === undefined) return <ListRow {...row} />;
  if (status === 'granted') {
    return <ListRow {...row} trailing={<Badge label="許可済み" tone="primary" />} />;
  }
  return (
    <ListRow
      {...row}
      subtitle={isDenied ? 'オフになっています' : '未設定'}
      action={
        <Button
          isCompact
          variant="outline"
          label={isDenied ? '設定を開く' : '許可する'}
          accessibilityLabel={isDenied ? `${row.title}の設定を開く` : `${row.title}を許可する`}
          onPress={grant.run}
        />
      }
    />
  );
}

/** Android does not report this permission to the app, so the row has no status. */
function ExactAlarmRow({ openSettings }: { openSettings(): Promise<void> }) {
  const opening = useAction(openSettings, FAILURE_MESSAGE);
  return (
    <ListRow
      icon="alarm"
      tone="medicine"
      title="時間どおりに鳴らす"
      subtitle="端末の「アラームとリマインダー」がオフだと、通知が遅れることがあります"
      onPress={opening.run}
    />
  );
}
