import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/context/LocaleProvider';
import type { MergePlan } from '@/domain/backupMerge';
import { FAVORITE_LIMIT } from '@/domain/favorites';

interface ExcludedFavoritesNoticeProps {
  plan: MergePlan;
  areEntitlementsFresh: boolean;
}

export function ExcludedFavoritesNotice({
  plan,
  areEntitlementsFresh,
}: ExcludedFavoritesNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (plan.excludedFavoriteCount === 0) return null;

  const lines = [
    t('backup.preview.overLimit', { count: plan.excludedFavoriteCount, limit: FAVORITE_LIMIT }),
    ...(areEntitlementsFresh ? [] : [t('backup.preview.purchasesUnconfirmed')]),
  ];
  return <Notice tone="amber" message={lines.join('\n')} />;
}
