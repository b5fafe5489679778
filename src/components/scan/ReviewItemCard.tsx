import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { isSelectable, type ReviewItem } from '../../domain/jahis/scanReview';
import { describePrintedUsage, duplicateTexts } from '../../domain/jahis/scanText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CheckboxRow } from '../ui/ToggleRows';
import { ProposedRegimen } from './ProposedRegimen';

interface ReviewItemCardProps {
  item: ReviewItem;
  hasError: boolean;
  onChange(item: ReviewItem): void;
}

export function ReviewItemCard({ item, hasError, onChange }: ReviewItemCardProps) {
  const row = { title: item.drug.name, subtitle: describePrintedUsage(item.drug) };
  const duplicate = item.duplicate && duplicateTexts[item.duplicate];
  return (
    <Card>
      <View style={styles.heading}>
        {isSelectable(item) ? (
          <CheckboxRow
            {...row}
            isChecked={item.isSelected}
            onChange={(isSelected) => onChange({ ...item, isSelected })}
          />
        ) : (
          <ListRow {...row} />
        )}
      </View>
      {duplicate && (
        <View style={styles.duplicate}>
          <Badge label={duplicate.label} tone={item.duplicate === 'active' ? 'primary' : 'meal'} />
          <AppText variant="secondary" isMuted style={styles.message}>
            {duplicate.message}
          </AppText>
        </View>
      )}
      {item.isSelected && (
        <>
          <Divider />
          <ProposedRegimen item={item} hasError={hasError} onChange={onChange} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -spacing.sm },
  duplicate: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  message: { flex: 1 },
});
