import { AppText } from './AppText';

export function MedicalDisclaimer() {
  return (
    <AppText variant="caption" isMuted align="center">
      このアプリは医師の判断に代わるものではありません
    </AppText>
  );
}
