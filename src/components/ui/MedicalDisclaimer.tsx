import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from './AppText';

export function MedicalDisclaimer() {
  return (
    <AppText variant="caption" isMuted align="center">
      {`このアプリは${useIsNarrow() ? '\n' : ''}医師の判断に代わるものではありません`}
    </AppText>
  );
}
