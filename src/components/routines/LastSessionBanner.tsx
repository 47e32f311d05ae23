import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import { getScenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';
import { getShortDateFormat } from '@/domain/calendar';
import { getLogDate } from '@/domain/sessionLog';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSessionLogs } from '@/hooks/useSessionLogs';
import { useToday } from '@/hooks/useToday';

import { RepeatButton } from './RepeatButton';

interface BannerProps {
  title: string;
  subtitle: string;
  methodName?: string;
  action?: ReactNode;
}

function Banner({ title, subtitle, methodName, action }: BannerProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Card tone="accent" style={styles.banner}>
      {!isLargeText && <IconTile icon="time-outline" />}
      <View style={styles.content}>
        <View accessible style={[styles.titles, isLargeText && styles.fullWidth]}>
          <Text variant="rowTitle">{title}</Text>
          <View style={styles.subtitles}>
            <Text variant="caption" color="textBody">
              {subtitle}
            </Text>
            {methodName !== undefined && (
              <Text variant="label" color="jade">
                {methodName}
              </Text>
            )}
          </View>
        </View>
        {action}
      </View>
    </Card>
  );
}

export function LastSessionBanner(): ReactNode {
  const { t, formatDate } = useTranslation();
  const [lastLog] = useSessionLogs();
  const today = useToday();

  if (!lastLog) {
    return (
      <Banner
        title={t('routines.lastSession.emptyTitle')}
        subtitle={t('routines.lastSession.emptyHint')}
      />
    );
  }

  const { scenarioId, method } = lastLog;
  const logDate = getLogDate(lastLog);
  const dateFormat = getShortDateFormat(logDate, today);

  return (
    <Banner
      title={t('routines.lastSession.title', { date: formatDate(logDate, dateFormat) })}
      subtitle={t(getScenario(scenarioId).titleKey)}
      methodName={t(`routines.methods.${method}`)}
      action={<RepeatButton scenarioId={scenarioId} method={method} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The action moves to its own line when the titles would be narrower than flexBasis.
  titles: { flexGrow: 1, flexBasis: 140 },
  fullWidth: { flexBasis: '100%' },
  subtitles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
