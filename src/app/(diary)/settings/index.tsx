import { StackScreen } from '../../../components/layout/StackScreen';
import { FontSizeSection } from '../../../components/settings/FontSizeSection';
import {
  AboutSection,
  AccountSection,
  DiaryLinks,
} from '../../../components/settings/LinkSections';
import { PermissionSection } from '../../../components/settings/PermissionSection';
import { SyncSection } from '../../../components/settings/SyncSection';
import { MedicalDisclaimer } from '../../../components/ui/MedicalDisclaimer';

export default function SettingsRoute() {
  return (
    <StackScreen title="設定">
      <DiaryLinks />
      <FontSizeSection />
      <PermissionSection />
      <SyncSection />
      <AboutSection />
      <AccountSection />
      <MedicalDisclaimer />
    </StackScreen>
  );
}
