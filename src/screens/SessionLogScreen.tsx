import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';

export function SessionLogScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="SessionLog" />
    </Screen>
  );
}
