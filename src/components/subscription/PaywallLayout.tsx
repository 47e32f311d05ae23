import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { useTranslation } from '@/context/LocaleProvider';

/** The window height, divided by the font scale, below which pinned actions would hide the plans. */
const MIN_PINNED_LAYOUT_HEIGHT = 540;

interface PaywallLayoutProps {
  actions: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({ actions, children }: PaywallLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const areActionsPinned = height / fontScale >= MIN_PINNED_LAYOUT_HEIGHT;

  return (
    <Screen
      header={<NavigationBar title={t('subscription.productName')} exitButton="close" isFloating />}
      footer={areActionsPinned ? actions : undefined}
    >
      {children}
      {!areActionsPinned && actions}
    </Screen>
  );
}
