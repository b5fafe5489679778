import type { FontSize } from '../../constants/typography';
import { useUpdatePreferences } from '../../hooks/usePreferences';
import { usePreferenceStore } from '../../stores/preferenceStore';
import { Card } from '../ui/Card';
import { toOptions } from '../ui/options';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const options = toOptions<FontSize>({ standard: '標準', large: '大', extraLarge: '特大' });

export function FontSizeSection() {
  const fontSize = usePreferenceStore((state) => state.fontSize);
  const updatePreferences = useUpdatePreferences();
  return (
    <Section title="文字の大きさ">
      <Card>
        <SegmentedControl
          label="文字の大きさ"
          options={options}
          value={fontSize}
          onChange={(value) => updatePreferences({ fontSize: value })}
        />
      </Card>
    </Section>
  );
}
