import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { RadioRow } from '@/components/common/RadioRow';
import { useTranslation } from '@/context/LocaleProvider';
import { convertTimeToDate, getTimeOfDay, type TimeOfDay } from '@/domain/timeOfDay';

import { TimePickerSheet } from './TimePickerSheet';

interface CustomTimeRowProps {
  time: TimeOfDay;
  isSelected: boolean;
  onChange: (time: TimeOfDay) => void;
}

/** Opens the native time picker: a dialog on Android and a sheet on iOS. */
export function CustomTimeRow({ time, isSelected, onChange }: CustomTimeRowProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const date = convertTimeToDate(time);
  const rowProps = {
    icon: 'time-outline',
    title: t('reminder.customTime'),
    value: isSelected ? formatDate(date, 'time') : undefined,
    isSelected,
  } as const;

  function saveTime(pickedDate: Date): void {
    onChange(getTimeOfDay(pickedDate));
  }

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_event, pickedDate) => saveTime(pickedDate),
    });
  }

  return Platform.select({
    android: <RadioRow {...rowProps} onSelect={openDialog} />,
    ios: (
      <>
        <RadioRow {...rowProps} onSelect={() => setIsSheetVisible(true)} />
        <TimePickerSheet
          isVisible={isSheetVisible}
          initialDate={date}
          onSave={saveTime}
          onClose={() => setIsSheetVisible(false)}
        />
      </>
    ),
  });
}
