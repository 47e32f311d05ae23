import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { colors, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useStoreRequest } from '@/hooks/useStoreRequest';

import { SlowStorePrompt } from './SlowStorePrompt';
import { StoreOutcomeNotice } from './StoreOutcomeNotice';

export function RestorePurchasesRow(): ReactNode {
  const { t } = useTranslation();
  const { activeRequestType, outcome, sendRequest, resetRequest } = useStoreRequest();
  const isRestoring = activeRequestType !== null;

  return (
    <View>
      <ListRow
        icon="refresh-outline"
        title={t('subscription.restore')}
        aria-busy={isRestoring}
        disabled={isRestoring}
        trailing={isRestoring ? <ActivityIndicator color={colors.accent} /> : null}
        onPress={() => sendRequest({ type: 'restore' })}
      />
      <View style={styles.feedback}>
        {isRestoring && <SlowStorePrompt onCancel={resetRequest} />}
        {outcome && <StoreOutcomeNotice outcome={outcome} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { paddingHorizontal: spacing.sm },
});
