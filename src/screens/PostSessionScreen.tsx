import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { FeedbackForm } from '@/components/sessionLog/FeedbackForm';
import { SaveFeedbackButton } from '@/components/sessionLog/SaveFeedbackButton';
import { SessionOutcome } from '@/components/sessionLog/SessionOutcome';
import { SessionSummaryCard } from '@/components/sessionLog/SessionSummaryCard';
import { useTranslation } from '@/context/LocaleProvider';
import { useFeedbackForm } from '@/hooks/useFeedbackForm';
import type { RootScreenProps } from '@/navigation/routes';

export function PostSessionScreen({
  navigation,
  route,
}: RootScreenProps<'PostSession'>): ReactNode {
  const { log } = route.params;
  const { t } = useTranslation();
  const form = useFeedbackForm({
    log,
    isNewLog: true,
    onClose: () => navigation.popTo('Tabs', { screen: 'Routines' }),
  });

  return (
    <Screen
      scrollsToEndOnKeyboard
      footer={
        <>
          <SaveFeedbackButton form={form} />
          <Button
            preset="plain"
            label={t(form.hasSaveFailed ? 'feedback.leaveWithoutSaving' : 'feedback.skip')}
            disabled={form.isSaving}
            onPress={form.skipFeedback}
          />
        </>
      }
    >
      <SessionOutcome log={log} />
      <SessionSummaryCard log={log} />
      <FeedbackForm form={form} />
    </Screen>
  );
}
