import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { GlowingFace } from '@/components/face/GlowingFace';
import { getScenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';
import { getLogDateTime, type SessionLog } from '@/domain/sessionLog';

const PICTURE_WINDOW_HEIGHT_FRACTION = 0.13;

export function SessionLogHeading({ log }: { log: SessionLog }): ReactNode {
  const { t, formatDate } = useTranslation();
  const pictureHeight = Math.round(useWindowDimensions().height * PICTURE_WINDOW_HEIGHT_FRACTION);
  const { titleKey, coverPathIds } = getScenario(log.scenarioId);
  const dateTime = getLogDateTime(log);
  const outcome = t(log.completed ? 'feedback.completedTitle' : 'feedback.endedEarlyTitle');

  return (
    <>
      <GlowingFace pathIds={coverPathIds} tone="accent" style={{ height: pictureHeight }} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {t(titleKey)}
        </Text>
        <Text align="center">{formatDate(dateTime, 'fullDate')}</Text>
        <Text variant="caption" align="center">
          {`${formatDate(dateTime, 'time')} · ${outcome}`}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
});
