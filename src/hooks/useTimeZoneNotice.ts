import { useCallback, useRef } from 'react';
import { requestConfirmation } from '../stores/confirmationStore';
import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';

/** Asks for a restart after a time zone change, because Hermes caches the zone until then. */
export function useTimeZoneNotice() {
  const { clock } = useRuntime();
  const isAcknowledged = useRef(false);
  useForeground(
    useCallback(async () => {
      if (isAcknowledged.current || !clock.hasTimeZoneChanged()) return;
      isAcknowledged.current = await requestConfirmation({
        title: 'アプリを開き直してください',
        message:
          '端末のタイムゾーンが変わりました。アプリをいったん終了して開き直すと、時刻とアラームが現地の時間に合います。',
        confirmLabel: 'わかりました',
        cancelLabel: 'あとで知らせる',
      });
    }, [clock]),
  );
}
