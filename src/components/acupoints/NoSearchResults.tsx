import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { StatusMessage } from '@/components/common/StatusMessage';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoSearchResultsProps {
  /** The filter that excludes every point. */
  cause: 'query' | 'area';
  onReset: () => void;
}

export function NoSearchResults({ cause, onReset }: NoSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const title = t('acupoints.noResults.title');
  useAnnouncement(title);

  return (
    <StatusMessage icon="search" title={title} message={t(`acupoints.noResults.${cause}.hint`)}>
      <Button
        preset="secondary"
        label={t(`acupoints.noResults.${cause}.reset`)}
        onPress={onReset}
      />
    </StatusMessage>
  );
}
