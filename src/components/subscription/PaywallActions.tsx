import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TextLink } from '@/components/common/TextLink';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { StoreRequestController } from '@/hooks/useStoreRequest';

import { SlowStorePrompt } from './SlowStorePrompt';
import { StoreOutcomeNotice } from './StoreOutcomeNotice';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

interface PaywallActionsProps {
  storeRequest: StoreRequestController;
  /** The main button. A spinner replaces it during a request. */
  children: ReactNode;
}

export function PaywallActions({ storeRequest, children }: PaywallActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { activeRequestType, outcome, sendRequest, resetRequest } = storeRequest;

  const links = (
    <View style={styles.links}>
      <TextLink
        variant="label"
        color="textBody"
        label={t('subscription.restore')}
        disabled={activeRequestType !== null}
        onPress={() => sendRequest({ type: 'restore' })}
      />
      {DOCUMENT_IDS.map((documentId) => (
        <TextLink
          key={documentId}
          variant="label"
          color="textBody"
          label={t(`subscription.${documentId}`)}
          onPress={() => navigation.navigate('Legal', { documentId })}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.actions}>
      {outcome && <StoreOutcomeNotice outcome={outcome} />}
      {activeRequestType ? (
        <Button isLoading label={t(`subscription.progress.${activeRequestType}`)} />
      ) : (
        children
      )}
      {activeRequestType ? (
        <SlowStorePrompt onCancel={resetRequest}>{links}</SlowStorePrompt>
      ) : (
        links
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets extend into the padding below.
  actions: { gap: spacing.sm, marginBottom: -spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
