import type { ComponentProps, ReactNode } from 'react';

import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { useTranslation } from '@/context/LocaleProvider';

type PaywallLayoutProps = Omit<ComponentProps<typeof Screen>, 'header'>;

export function PaywallLayout(screenProps: PaywallLayoutProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      {...screenProps}
      header={<NavigationBar title={t('subscription.productName')} exitButton="close" isFloating />}
    />
  );
}
