import type { ReactNode } from 'react';

import { Text } from '@/components/common/Text';
import { MAX_CALENDAR_FONT_SCALE } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';

interface WeekdayLabelProps {
  date: string;
  isHighlighted?: boolean;
}

export function WeekdayLabel({ date, isHighlighted = false }: WeekdayLabelProps): ReactNode {
  const { formatDate } = useTranslation();

  return (
    <Text
      variant="caption"
      color={isHighlighted ? 'accent' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
    >
      {formatDate(date, 'weekday')}
    </Text>
  );
}
