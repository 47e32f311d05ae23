import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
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

import { METHOD_ICONS } from './methodIcons';
import { RepeatButton } from './RepeatButton';

interface BannerProps {
  title: string;
  subtitle: string;
  method?: { label: string; icon: IconName };
  action?: ReactNode;
}

function Banner({ title, subtitle, method, action }: BannerProps): ReactNode {
  const isLargeText = useIsLargeText();
  const accessibilityLabel = [title, subtitle, method?.label].filter(Boolean).join(', ');

  return (
    <Card tone="accent" style={styles.banner}>
      {!isLargeText && <IconTile icon="time-outline" />}
      <View style={styles.content}>
        <View
          accessible
          aria-label={accessibilityLabel}
          style={[styles.titles, isLargeText && styles.fullWidth]}
        >
          <Text variant="rowTitle">{title}</Text>
          <View style={styles.subtitles}>
            <Text variant="caption" color="textBody">
              {subtitle}
            </Text>
            {method && (
              <View style={styles.method}>
                <Icon name={method.icon} size={13} color="accent" />
                <Text variant="caption" color="textBody">
                  {method.label}
                </Text>
              </View>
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
      method={{ label: t(`routines.methods.${method}`), icon: METHOD_ICONS[method] }}
      action={<RepeatButton scenarioId={scenarioId} method={method} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  // The action moves to its own line when the titles would be narrower than flexBasis.
  titles: { flexGrow: 1, flexBasis: 140 },
  fullWidth: { flexBasis: '100%' },
  subtitles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  method: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
