import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { AboutSection } from '@/components/profile/AboutSection';
import { ProgressCard } from '@/components/profile/ProgressCard';
import { RecentHistory } from '@/components/profile/RecentHistory';
import { SettingsSection } from '@/components/profile/SettingsSection';
import { SubscriptionStatusCard } from '@/components/subscription/SubscriptionStatusCard';
import { useTranslation } from '@/context/LocaleProvider';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenTitle title={t('common.tabs.Profile')} />
      <SubscriptionStatusCard />
      <ProgressCard />
      <RecentHistory />
      <SettingsSection />
      <AboutSection />
    </Screen>
  );
}
