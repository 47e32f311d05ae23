import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useTranslation } from '@/context/LocaleProvider';
import { LANGUAGE_TAGS } from '@/i18n/translator';

interface TimePickerSheetProps {
  isVisible: boolean;
  initialDate: Date;
  onSave: (date: Date) => void;
  onClose: () => void;
}

/** Presents the iOS time picker, which has no dialog of its own. */
export function TimePickerSheet({
  isVisible,
  initialDate,
  onSave,
  onClose,
}: TimePickerSheetProps): ReactNode {
  const { t, locale } = useTranslation();
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const date = pickedDate ?? initialDate;

  function closeSheet(): void {
    setPickedDate(null);
    onClose();
  }

  function saveTime(): void {
    onSave(date);
    closeSheet();
  }

  return (
    <Sheet isVisible={isVisible} title={t('reminder.customTime')} onClose={closeSheet}>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant="dark"
        locale={LANGUAGE_TAGS[locale]}
        value={date}
        onValueChange={(_event, nextDate) => setPickedDate(nextDate)}
        style={styles.picker}
      />
      <Button label={t('common.save')} onPress={saveTime} />
      <Button preset="plain" label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
