import type { ReactNode } from 'react';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useTranslation } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesContext';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { appVersion } = useServices();

  return (
    <Section title={t('profile.about.title')}>
      <ListCard>
        <ListRow
          icon="leaf-outline"
          title={t('legal.disclaimer.title')}
          subtitle={t('legal.disclaimer.summary')}
          onPress={() => navigation.navigate('Legal', { documentId: 'disclaimer' })}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
        />
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
        />
      </ListCard>
      <Text variant="caption" align="center">
        {`${t('common.appName')} · ${t('profile.about.version', { version: appVersion })}`}
      </Text>
    </Section>
  );
}
