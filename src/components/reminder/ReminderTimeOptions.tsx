import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { RadioRow } from '@/components/common/RadioRow';
import { useTranslation } from '@/context/LocaleProvider';
import { convertTimeToDate, isSameTime, type TimeOfDay } from '@/domain/timeOfDay';

import { CustomTimeRow } from './CustomTimeRow';

const PRESETS = [
  { name: 'morning', icon: 'partly-sunny-outline', time: { hour: 7, minute: 30 } },
  { name: 'midday', icon: 'sunny-outline', time: { hour: 12, minute: 30 } },
  { name: 'evening', icon: 'cloudy-night-outline', time: { hour: 18, minute: 30 } },
  { name: 'bedtime', icon: 'moon-outline', time: { hour: 21, minute: 30 } },
] as const;

interface ReminderTimeOptionsProps {
  selectedTime: TimeOfDay;
  onSelect: (time: TimeOfDay) => void;
}

export function ReminderTimeOptions({
  selectedTime,
  onSelect,
}: ReminderTimeOptionsProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const selectedPreset = PRESETS.find(({ time }) => isSameTime(time, selectedTime));

  return (
    <View role="radiogroup" aria-label={t('reminder.time')}>
      <ListCard>
        {PRESETS.map(({ name, icon, time }) => (
          <RadioRow
            key={name}
            icon={icon}
            title={t(`reminder.presets.${name}`)}
            value={formatDate(convertTimeToDate(time), 'time')}
            isSelected={name === selectedPreset?.name}
            onSelect={() => onSelect(time)}
          />
        ))}
        <CustomTimeRow time={selectedTime} isSelected={!selectedPreset} onChange={onSelect} />
      </ListCard>
    </View>
  );
}
