import type { ReactNode } from 'react';

import { Text } from '@/components/common/Text';
import { useTranslation } from '@/context/LocaleProvider';

/** The largest scale at which two characters fit one of seven columns on a 320 pt screen. */
export const MAX_CALENDAR_FONT_SCALE = 1.4;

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
