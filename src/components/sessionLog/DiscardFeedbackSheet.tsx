import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useTranslation } from '@/context/LocaleProvider';
import type { FeedbackFormState } from '@/hooks/useFeedbackForm';

export function DiscardFeedbackSheet({ form }: { form: FeedbackFormState }): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible={form.isConfirmingDiscard}
      icon="create-outline"
      tone="amber"
      title={t('feedback.discard.title')}
      message={t('feedback.discard.body')}
      onClose={form.cancelDiscard}
    >
      <Button label={t('feedback.discard.cancel')} onPress={form.cancelDiscard} />
      <Button
        preset="destructive"
        label={t('feedback.discard.confirm')}
        onPress={form.discardFeedback}
      />
    </Sheet>
  );
}
