import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { FaceMessage } from '@/components/face/FaceMessage';
import { HistoryList } from '@/components/history/HistoryList';
import { useTranslation } from '@/context/LocaleProvider';
import { useSessionLogs } from '@/hooks/useSessionLogs';
import type { RootScreenProps } from '@/navigation/routes';

export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useSessionLogs().length === 0;

  return (
    <Screen header={<NavigationBar title={t('profile.history.title')} />} isScrollable={isEmpty}>
      {isEmpty ? (
        <FaceMessage
          pathIds={['cheekbone', 'jawline']}
          icon="calendar-outline"
          tone="accent"
          title={t('profile.history.emptyTitle')}
          message={t('profile.history.emptyMessage')}
        >
          <Button
            preset="secondary"
            label={t('profile.history.browseRoutines')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Routines' })}
          />
          <Button
            preset="plain"
            label={t('backup.import.title')}
            onPress={() => navigation.navigate('Backup')}
          />
        </FaceMessage>
      ) : (
        <HistoryList />
      )}
    </Screen>
  );
}
