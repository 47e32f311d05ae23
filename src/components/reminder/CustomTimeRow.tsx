import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { RadioRow } from '@/components/common/RadioRow';
import { useTranslation } from '@/context/LocaleProvider';
import { convertTimeToDate, getTimeOfDay, type TimeOfDay } from '@/domain/timeOfDay';
import { LANGUAGE_TAGS } from '@/i18n/translator';

interface CustomTimeRowProps {
  time: TimeOfDay;
  isSelected: boolean;
  onChange: (time: TimeOfDay) => void;
}

/** Opens the native time picker: a dialog on Android, and wheels under the row on iOS. */
export function CustomTimeRow({ time, isSelected, onChange }: CustomTimeRowProps): ReactNode {
  const { t, locale, formatDate } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const date = convertTimeToDate(time);
  const rowProps = {
    icon: 'time-outline',
    title: t('reminder.customTime'),
    value: isSelected ? formatDate(date, 'time') : undefined,
    isSelected,
  } as const;
  const pickerProps = {
    mode: 'time',
    value: date,
    onValueChange: (_event: unknown, pickedDate: Date) => onChange(getTimeOfDay(pickedDate)),
  } as const;

  return Platform.select({
    android: <RadioRow {...rowProps} onSelect={() => DateTimePickerAndroid.open(pickerProps)} />,
    ios: (
      <>
        <RadioRow {...rowProps} onSelect={() => setIsExpanded(!isExpanded)} />
        {isExpanded && (
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            themeVariant="dark"
            locale={LANGUAGE_TAGS[locale]}
            style={styles.wheels}
          />
        )}
      </>
    ),
  });
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
