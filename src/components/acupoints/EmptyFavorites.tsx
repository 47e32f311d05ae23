import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { FaceDiagram } from '@/components/face/FaceDiagram';
import { spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import { useTranslation } from '@/context/LocaleProvider';
import { DIAGRAM_CROPS } from '@/face/diagram';

const PICTURE_SIZE = 220;
const PICTURE_PATHS = [getFacePath('EX-HN3')];

export function EmptyFavorites({ onExplore }: { onExplore: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <View>
        <FaceDiagram
          width={PICTURE_SIZE}
          height={PICTURE_SIZE}
          crop={DIAGRAM_CROPS.head}
          stillPaths={PICTURE_PATHS}
          hasFadedEdges
        />
        <View style={styles.badge}>
          <IconTile icon="heart" tone="rose" size={52} />
        </View>
      </View>
      <Text variant="bodyLarge" color="textPrimary" align="center" style={styles.message}>
        {t('acupoints.favorites.empty')}
      </Text>
      <Button preset="secondary" label={t('acupoints.favorites.explore')} onPress={onExplore} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.screen },
  badge: { position: 'absolute', right: 0, bottom: spacing.md },
  message: { maxWidth: 250 },
});
