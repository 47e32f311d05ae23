import { type ReactNode, useState } from 'react';

import { SessionLogEditor } from '@/components/history/SessionLogEditor';
import { useSessionLogs } from '@/hooks/useSessionLogs';
import type { RootScreenProps } from '@/navigation/routes';

export function SessionLogScreen({ navigation, route }: RootScreenProps<'SessionLog'>): ReactNode {
  const { logId } = route.params;
  const logs = useSessionLogs();
  // Read once, so that a deleted log stays visible during the exit transition.
  const [log] = useState(() => logs.find(({ id }) => id === logId));
  if (!log) throw new Error(`Unknown logId: ${logId}`);

  return <SessionLogEditor log={log} onClose={() => navigation.goBack()} />;
}
