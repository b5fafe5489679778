import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { SwitchRow } from '../ui/ToggleRows';

interface CalendarToggleProps {
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
}

/** Without the calendar permission the toggle is off, and a banner says why. */
export function CalendarToggle({ isEnabled, onChange }: CalendarToggleProps) {
  const { systemSettings } = useRuntime();
  const permission = usePermission('calendar');
  const [isRefused, setIsRefused] = useState(false);
  const isBlocked = permission.status === 'denied' || permission.status === 'undetermined';

  const toggle = useAction(async (isChecked: boolean) => {
    const isAllowed = isChecked && (await permission.request());
    setIsRefused(isChecked && !isAllowed);
    onChange(isAllowed);
  }, 'カレンダーを使えませんでした。もう一度お試しください');

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="カレンダーに追加"
          subtitle="名前・日時・医療機関だけを登録します"
          isChecked={isEnabled && !isBlocked}
          onChange={toggle.run}
        />
      </RowGroup>
      {isBlocked && (isRefused || isEnabled) && (
        <Banner
          icon="calendar-alert"
          tone="error"
          message="カレンダーへのアクセスが許可されていないため、追加できません。予定はアプリに保存できます。"
          action={{ label: '端末の設定を開く', onPress: () => systemSettings.openAppSettings() }}
        />
      )}
    </>
  );
}
