import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { useTranslation } from '@/context/LocaleProvider';

interface FailureScreenProps {
  cause: 'storage' | 'render';
  onRetry: () => void;
}

/** Replaces the navigator when storage cannot be read or a component throws. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      isFooterAlwaysPinned
      footer={<Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
    >
      <StatusMessage
        icon={cause === 'storage' ? 'file-tray-full-outline' : 'alert-circle-outline'}
        tone="amber"
        title={t(`common.failures.${cause}.title`)}
        message={t(`common.failures.${cause}.message`)}
      />
    </Screen>
  );
}
