import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/context/LocaleProvider';
import type { Feeling } from '@/domain/sessionLog';
import type { FeedbackFormState } from '@/hooks/useFeedbackForm';

import { DiscardFeedbackSheet } from './DiscardFeedbackSheet';
import { FeelingPicker } from './FeelingPicker';
import { NoteField } from './NoteField';

const NEUTRAL_FEELING: Feeling = 3;

/** Must be the last child of a Screen that sets `scrollsToEndOnKeyboard`. */
export function FeedbackForm({ form }: { form: FeedbackFormState }): ReactNode {
  const { t } = useTranslation();
  const isUncomfortable = form.feeling !== null && form.feeling < NEUTRAL_FEELING;

  return (
    <>
      <Card>
        <FeelingPicker selectedFeeling={form.feeling} onSelect={form.setFeeling} />
        {isUncomfortable && (
          <Notice
            tone="amber"
            message={`${t('safety.stop.advice')}\n${t('safety.urgent.advice')}`}
          />
        )}
        <NoteField
          initialNote={form.initialNote}
          noteLength={form.noteLength}
          onChange={form.setNote}
        />
      </Card>
      <DiscardFeedbackSheet form={form} />
    </>
  );
}
