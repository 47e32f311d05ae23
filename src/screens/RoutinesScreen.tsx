import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { LastSessionBanner } from '@/components/routines/LastSessionBanner';
import { ScenarioGrid } from '@/components/routines/ScenarioGrid';
import { useTranslation } from '@/context/LocaleProvider';
import { useDayPeriod } from '@/hooks/useDayPeriod';
import type { TabScreenProps } from '@/navigation/routes';

export function RoutinesScreen({ navigation }: TabScreenProps<'Routines'>): ReactNode {
  const { t } = useTranslation();
  const dayPeriod = useDayPeriod();

  return (
    <Screen>
      <ScreenTitle
        overline={t(`routines.greetings.${dayPeriod}`)}
        title={t('common.tabs.Routines')}
      />
      <LastSessionBanner />
      <ScenarioGrid
        onSelect={(scenarioId) => navigation.navigate('ScenarioDetail', { scenarioId })}
      />
    </Screen>
  );
}
