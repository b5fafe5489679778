import type { Tone } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import type { IconName } from '../ui/Icon';

export interface TextCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  paragraphs: string[];
}

export function TextCard({ paragraphs, ...heading }: TextCardProps) {
  return (
    <Card>
      <CardHeading {...heading} />
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="secondary">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
