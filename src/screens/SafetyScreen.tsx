import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';

export function SafetyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="Safety" />
    </Screen>
  );
}
