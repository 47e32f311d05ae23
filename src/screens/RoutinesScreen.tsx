import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';

export function RoutinesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="Routines" />
    </Screen>
  );
}
