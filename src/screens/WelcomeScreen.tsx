import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { FaceDiagram } from '@/components/face/FaceDiagram';
import { spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import { useTranslation } from '@/context/LocaleProvider';
import { DIAGRAM_CROPS } from '@/face/diagram';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useUpdateSettings } from '@/hooks/useSettings';
import type { RootScreenProps } from '@/navigation/routes';

const PICTURE_PATHS = [getFacePath('jawline'), getFacePath('cheekbone'), getFacePath('EX-HN3')];
const MIN_PORTRAIT_HEIGHT = 260;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { size: pictureSize, onLayout } = useLayoutSize();

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common.welcome.accept')}
            onPress={() => updateSettings({ disclaimerAccepted: true })}
          />
          <Button
            preset="plain"
            label={t('common.welcome.readDisclaimer')}
            onPress={() => navigation.navigate('Legal', { documentId: 'disclaimer' })}
          />
        </>
      }
    >
      <View onLayout={onLayout} style={styles.picture}>
        {pictureSize && (
          <FaceDiagram
            {...pictureSize}
            crop={
              pictureSize.height < MIN_PORTRAIT_HEIGHT ? DIAGRAM_CROPS.face : DIAGRAM_CROPS.portrait
            }
            stillPaths={PICTURE_PATHS}
            hasFadedEdges
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="screenTitle" align="center">
          {t('common.appName')}
        </Text>
        <Text align="center">{t('common.welcome.tagline')}</Text>
      </View>
      <Card>
        <InfoRow
          icon="leaf-outline"
          tone="jade"
          title={t('common.welcome.disclaimerTitle')}
          body={t('common.welcome.disclaimerBody')}
          bodyVariant="caption"
        />
        <InfoRow
          icon="lock-closed-outline"
          tone="jade"
          title={t('common.welcome.privacyTitle')}
          body={t('common.welcome.privacyBody')}
          bodyVariant="caption"
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 100 },
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
});
