import type { ReactNode } from 'react';

import { AcupointHero } from '@/components/acupoints/AcupointHero';
import { AcupointInstructions } from '@/components/acupoints/AcupointInstructions';
import { AcupointRoutines } from '@/components/acupoints/AcupointRoutines';
import { FavoriteButton } from '@/components/acupoints/FavoriteButton';
import { FavoriteLimitSheet } from '@/components/acupoints/FavoriteLimitSheet';
import { Button } from '@/components/common/Button';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { getAcupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsLocked } from '@/hooks/useEntitlements';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import { useOpenDestination } from '@/hooks/useOpenDestination';
import type { CameraDestination, RootScreenProps } from '@/navigation/routes';

export function AcupointDetailScreen({ route }: RootScreenProps<'AcupointDetail'>): ReactNode {
  const acupoint = getAcupoint(route.params.acupointId);
  const findDestination: CameraDestination = { name: 'FindAcupoint', params: route.params };
  const { t } = useTranslation();
  const { changeFavorite, isLimitSheetVisible, closeLimitSheet } = useFavoriteActions();
  const { openDestination, isOpening } = useOpenDestination();
  const isFindLocked = useIsLocked(findDestination);

  return (
    <Screen
      header={
        <NavigationBar
          isFloating
          title={t(acupoint.nameKey)}
          trailing={
            <FavoriteButton acupoint={acupoint} preset="outlined" onChange={changeFavorite} />
          }
        />
      }
      isFooterAlwaysPinned
      footer={
        <Button
          icon={isFindLocked ? 'lock-closed' : 'scan-outline'}
          label={t('acupoints.detail.find')}
          accessibilityHint={isFindLocked ? t('acupoints.detail.findLockedHint') : undefined}
          isLoading={isOpening}
          onPress={() => openDestination(findDestination)}
        />
      }
    >
      <AcupointHero acupoint={acupoint} />
      <AcupointInstructions acupoint={acupoint} />
      <AcupointRoutines acupoint={acupoint} />
      <FavoriteLimitSheet isVisible={isLimitSheetVisible} onClose={closeLimitSheet} />
    </Screen>
  );
}
