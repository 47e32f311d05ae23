import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoSearchResultsProps {
  /** The filter that excludes every point. */
  cause: 'query' | 'area';
  onReset: () => void;
}

/** Compact, so that it stays visible above the keyboard. */
export function NoSearchResults({ cause, onReset }: NoSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const title = t('acupoints.noResults.title');
  useAnnouncement(title);

  return (
    <Card>
      <InfoRow icon="search" title={title} body={t(`acupoints.noResults.${cause}.hint`)} />
      <Button
        preset="secondary"
        label={t(`acupoints.noResults.${cause}.reset`)}
        onPress={onReset}
      />
    </Card>
  );
}
