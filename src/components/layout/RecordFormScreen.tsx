import { addHonorific } from '../../domain/profiles';
import type { FormStatus } from '../../hooks/useForm';
import { useActiveProfile } from '../../hooks/useProfiles';
import { ActiveProfileChip } from '../profiles/ProfileChip';
import { FormScreen, type FormScreenProps } from './FormScreen';

interface RecordFormScreenProps extends Pick<FormScreenProps, 'title' | 'children' | 'onComplete'> {
  form: FormStatus & { deleteRecord?: () => unknown };
  /** What the save button calls the record. */
  noun?: string;
}

/** The form of a record that the active profile owns. Its header and button name the profile. */
export function RecordFormScreen({ noun = '記録', ...props }: RecordFormScreenProps) {
  const { displayName } = useActiveProfile();
  const { deleteRecord } = props.form;
  return (
    <FormScreen
      {...props}
      headerRight={<ActiveProfileChip />}
      saveLabel={`${addHonorific(displayName)}の${noun}を保存`}
      deleteAction={deleteRecord && { label: `この${noun}を削除`, onPress: deleteRecord }}
    />
  );
}
