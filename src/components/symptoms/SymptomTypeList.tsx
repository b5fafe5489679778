import { useState } from 'react';
import { sortBy } from '../../domain/collections';
import type { SymptomType } from '../../domain/records';
import { listSymptoms } from '../../domain/symptoms/symptomTypes';
import { useToggleSymptomArchive } from '../../hooks/useSymptoms';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SymptomTypeSheet } from './SymptomTypeSheet';

export function SymptomTypeList({ symptomTypes }: { symptomTypes: SymptomType[] }) {
  const [editor, setEditor] = useState<{ symptomType?: SymptomType }>();
  const archiving = useToggleSymptomArchive();
  const closeEditor = () => setEditor(undefined);
  const editedType = editor?.symptomType;

  function toggleArchive(symptomType: SymptomType) {
    closeEditor();
    return archiving.run(symptomType);
  }

  const addButton = (
    <Button variant="outline" icon="plus" label="症状を追加" onPress={() => setEditor({})} />
  );
  return (
    <>
      {symptomTypes.length === 0 ? (
        <EmptyState
          icon="tag-heart"
          tone="symptom"
          title="追加した症状はありません"
          message="一覧にない症状は、名前をつけて追加できます。"
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <RowGroup>
            {sortBy(symptomTypes, (type) => `${type.archived ? 1 : 0}${type.labelJa}`).map(
              (symptomType) => (
                <ListRow
                  key={symptomType.id}
                  icon="tag-heart"
                  tone={symptomType.archived ? 'neutral' : 'symptom'}
                  title={symptomType.labelJa}
                  value={symptomType.archived ? '非表示' : undefined}
                  onPress={() => setEditor({ symptomType })}
                />
              ),
            )}
          </RowGroup>
          <AppText variant="secondary" isMuted>
            非表示にしても、これまでの記録は残ります。
          </AppText>
          {addButton}
        </>
      )}
      {editor && (
        <SymptomTypeSheet
          symptomType={editedType}
          symptoms={listSymptoms(symptomTypes)}
          onSaved={closeEditor}
          onClose={closeEditor}
        >
          {editedType && (
            <Button
              variant="text"
              label={editedType.archived ? '表示に戻す' : '非表示にする'}
              onPress={() => toggleArchive(editedType)}
            />
          )}
        </SymptomTypeSheet>
      )}
    </>
  );
}
