import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';

/** The location, technique and cautions of a point. */
export function AcupointInstructions({ acupoint }: { acupoint: Acupoint }): ReactNode {
  const { t } = useTranslation();
  const isReferenceOnly = acupoint.routineUse === 'referenceOnly';

  return (
    <>
      <Card>
        <InfoRow
          icon="locate-outline"
          title={t('acupoints.detail.location')}
          body={t(acupoint.locationKey)}
        />
        <InfoRow
          icon={isReferenceOnly ? 'eye-outline' : 'finger-print-outline'}
          tone="jade"
          title={t(
            isReferenceOnly ? 'acupoints.detail.referenceOnly' : 'acupoints.detail.technique',
          )}
          body={t(acupoint.detailKey)}
        />
      </Card>
      <Card tone="amber">
        <InfoRow
          icon="alert-circle-outline"
          tone="amber"
          title={t('acupoints.detail.cautions')}
          body={t(acupoint.cautionKey)}
        />
      </Card>
    </>
  );
}
