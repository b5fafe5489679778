import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { relationLabels } from '../../domain/profiles';
import { useUpdatePreferences } from '../../hooks/usePreferences';
import { useProfiles } from '../../hooks/useProfiles';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { RadioRow } from '../ui/ToggleRows';
import { Touchable } from '../ui/Touchable';
import { Avatar } from './Avatar';
import { ActiveProfileChip } from './ProfileChip';

export function ProfileSwitcher() {
  const { profiles, activeProfile } = useProfiles();
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);

  function selectProfile(activeProfileId: string) {
    setIsOpen(false);
    updatePreferences({ activeProfileId });
  }

  function addProfile() {
    setIsOpen(false);
    router.push('/profiles/edit');
  }

  return (
    <>
      <Touchable
        aria-label={`記録する人を切り替える（いまは${activeProfile.displayName}）`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <ActiveProfileChip hasChevron />
      </Touchable>
      {isOpen && (
        <Sheet title="だれの記録を開きますか？" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {profiles.map((profile) => (
              <RadioRow
                key={profile.id}
                leading={<Avatar profile={profile} />}
                title={profile.displayName}
                subtitle={relationLabels[profile.relation]}
                isChecked={profile.id === activeProfile.id}
                onChange={() => selectProfile(profile.id)}
              />
            ))}
          </RowGroup>
          <Button
            label="家族を追加"
            icon="account-plus-outline"
            variant="outline"
            onPress={addProfile}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
