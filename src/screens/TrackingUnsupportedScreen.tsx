import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { SheetPanel } from '@/components/common/SheetPanel';
import { useTranslation } from '@/context/LocaleProvider';
import type { RootScreenProps } from '@/navigation/routes';

export function TrackingUnsupportedScreen({
  navigation,
  route,
}: RootScreenProps<'TrackingUnsupported'>): ReactNode {
  const { name } = route.params.destination;
  const { t } = useTranslation();
  const closeSheet = (): void => navigation.goBack();

  return (
    <SheetPanel
      icon="scan-outline"
      tone="amber"
      title={t(`camera.unsupported.${name}.title`)}
      message={t(`camera.unsupported.${name}.message`)}
      onClose={closeSheet}
    >
      <Button label={t('common.close')} onPress={closeSheet} />
    </SheetPanel>
  );
}
