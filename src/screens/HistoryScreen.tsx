import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';

export function HistoryScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="History" />
    </Screen>
  );
}
