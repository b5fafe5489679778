import { router } from 'expo-router';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export const openManualEntry = () =>
  router.replace({ pathname: '/medicine/edit', params: { source: 'manual' } });

export function OtherAddMethods({ onPickPicture }: { onPickPicture(): unknown }) {
  return (
    <Section title="ほかの追加方法">
      <RowGroup>
        <ListRow
          icon="image-outline"
          tone="medicine"
          title="写真から読み取る"
          onPress={onPickPicture}
        />
        <ListRow
          icon="magnify"
          tone="medicine"
          title="名前で探す"
          onPress={() => router.replace('/medicine/search')}
        />
        <ListRow
          icon="pencil-outline"
          tone="medicine"
          title="自分で入力する"
          onPress={openManualEntry}
        />
      </RowGroup>
    </Section>
  );
}
