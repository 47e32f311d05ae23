import { StackActions } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ViewfinderPicture } from '@/components/camera/ViewfinderPicture';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import type { RootScreenProps } from '@/navigation/routes';

export function PermissionScreen({ navigation, route }: RootScreenProps<'Permission'>): ReactNode {
  const { destination } = route.params;
  const { t } = useTranslation();
  const { permission, hasRequestFailed, requestAccess } = useCameraPermission();
  const isDenied = permission === 'denied';
  const variant = isDenied ? 'denied' : destination.name;
  const title = t(`camera.permission.${variant}.title`);
  const pathId = destination.name === 'Session' ? 'cheekbone' : destination.params.acupointId;
  useAnnouncement(isDenied ? title : undefined);

  useEffect(() => {
    if (permission !== 'granted') return;
    navigation.dispatch(StackActions.replace(destination.name, destination.params));
  }, [destination, navigation, permission]);

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <>
          {hasRequestFailed && (
            <Notice tone="rose" message={t('camera.permission.requestFailed')} />
          )}
          <Button
            icon={isDenied ? 'settings-outline' : 'camera-outline'}
            label={isDenied ? t('common.openSettings') : t('camera.permission.allow')}
            onPress={requestAccess}
          />
        </>
      }
    >
      <ViewfinderPicture path={getFacePath(pathId)} tone={isDenied ? 'amber' : 'accent'} />
      <View style={styles.titles}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text align="center">{t(`camera.permission.${variant}.message`)}</Text>
      </View>
      <Card>
        <InfoRow
          icon="phone-portrait-outline"
          tone="jade"
          title={t('camera.permission.onDevice.title')}
          body={t('camera.permission.onDevice.body')}
          bodyVariant="caption"
        />
        <InfoRow
          icon="eye-off-outline"
          tone="jade"
          title={t('camera.permission.noRecording.title')}
          body={t('camera.permission.noRecording.body')}
          bodyVariant="caption"
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
});
