import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useTranslation } from '@/context/LocaleProvider';

const SECTIONS = [
  {
    id: 'beforeStart',
    topics: [
      { id: 'injections', icon: 'eyedrop-outline', tone: 'accent' },
      { id: 'bleeding', icon: 'water-outline', tone: 'accent' },
      { id: 'brokenSkin', icon: 'bandage-outline', tone: 'accent' },
      { id: 'acne', icon: 'radio-button-on-outline', tone: 'accent' },
      { id: 'rosacea', icon: 'flame-outline', tone: 'accent' },
      { id: 'pregnancy', icon: 'woman-outline', tone: 'accent' },
      { id: 'procedures', icon: 'medkit-outline', tone: 'accent' },
    ],
  },
  {
    id: 'everyTime',
    topics: [
      { id: 'eyes', icon: 'eye-outline', tone: 'jade' },
      { id: 'neck', icon: 'pulse-outline', tone: 'jade' },
    ],
  },
  {
    id: 'warningSigns',
    topics: [
      { id: 'stop', icon: 'hand-left-outline', tone: 'amber' },
      { id: 'urgent', icon: 'call-outline', tone: 'rose' },
    ],
  },
] as const;

export function SafetyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<NavigationBar title={t('safety.title')} />}>
      <Text>{t('safety.introduction')}</Text>
      {SECTIONS.map((section) => (
        <Section key={section.id} title={t(`safety.sections.${section.id}`)}>
          <Card>
            {section.topics.map(({ id, icon, tone }) => (
              <InfoRow
                key={id}
                icon={icon}
                tone={tone}
                title={t(`safety.${id}.title`)}
                body={t(`safety.${id}.advice`)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
