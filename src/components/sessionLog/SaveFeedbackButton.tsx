import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import type { FeedbackFormState } from '@/hooks/useFeedbackForm';

/** Shows the error of a failed save above the button. */
export function SaveFeedbackButton({ form }: { form: FeedbackFormState }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      {form.hasSaveFailed && <Notice tone="rose" message={t('common.saveFailed')} />}
      <Button
        label={t('common.save')}
        disabled={!form.canSave}
        isLoading={form.isSaving}
        onPress={form.saveFeedback}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
