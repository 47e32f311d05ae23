import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipButton } from '@/components/common/Chip';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useOpenDestination } from '@/hooks/useOpenDestination';

/** Opens the camera on a free acupoint, so that anyone can try tracking before paying. */
export function TrackingTrialLink(): ReactNode {
  const { t } = useTranslation();
  const { openDestination } = useOpenDestination();

  return (
    <ChipButton
      icon="scan-outline"
      label={t('subscription.tryTracking')}
      onPress={() => openDestination({ name: 'FindAcupoint', params: { acupointId: 'EX-HN3' } })}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', marginVertical: -spacing.xs },
});
