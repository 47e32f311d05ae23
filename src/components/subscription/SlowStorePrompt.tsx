import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';

const SLOW_STORE_THRESHOLD_MS = 1000;

interface SlowStorePromptProps {
  onCancel: () => void;
  /** Shown until the prompt appears. */
  children?: ReactNode;
}

/** Offers Cancel once it has been mounted for SLOW_STORE_THRESHOLD_MS. */
export function SlowStorePrompt({ onCancel, children }: SlowStorePromptProps): ReactNode {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_STORE_THRESHOLD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isSlow) return children;

  return (
    <View style={styles.prompt}>
      <Text variant="caption" style={styles.message}>
        {t('subscription.slowStore')}
      </Text>
      <TextLink label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  message: { flexShrink: 1 },
});
