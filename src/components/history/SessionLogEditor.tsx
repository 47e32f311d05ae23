import { type ReactNode, useState } from 'react';

import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { FeedbackForm } from '@/components/sessionLog/FeedbackForm';
import { SaveFeedbackButton } from '@/components/sessionLog/SaveFeedbackButton';
import { SessionSummaryCard } from '@/components/sessionLog/SessionSummaryCard';
import { useTranslation } from '@/context/LocaleProvider';
import type { SessionLog } from '@/domain/sessionLog';
import { useFeedbackForm } from '@/hooks/useFeedbackForm';

import { DeleteLogButton } from './DeleteLogButton';
import { SessionLogHeading } from './SessionLogHeading';

interface SessionLogEditorProps {
  log: SessionLog;
  onClose: () => void;
}

export function SessionLogEditor({ log, onClose }: SessionLogEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useFeedbackForm({ log, onClose });
  // The note input is uncontrolled, so clearing it remounts the form with an empty initial note.
  const [clearCount, setClearCount] = useState(0);

  function clearFeedback(): void {
    form.setFeeling(null);
    form.setNote('');
    setClearCount(clearCount + 1);
  }

  return (
    <Screen
      scrollsToEndOnKeyboard
      header={
        <NavigationBar
          title={t('profile.log.title')}
          trailing={<DeleteLogButton logId={log.id} onDeleted={form.discardFeedback} />}
        />
      }
      footer={<SaveFeedbackButton form={form} />}
    >
      <SessionLogHeading log={log} />
      <SessionSummaryCard log={log} />
      <Section
        title={t('profile.log.feedback')}
        link={{ label: t('profile.log.clear'), onPress: clearFeedback }}
      >
        <FeedbackForm
          key={clearCount}
          form={clearCount === 0 ? form : { ...form, initialNote: '' }}
        />
      </Section>
    </Screen>
  );
}
