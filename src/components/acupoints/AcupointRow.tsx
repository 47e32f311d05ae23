import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FaceThumbnail } from '@/components/face/FaceThumbnail';
import { spacing } from '@/config/theme';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import type { ChangeFavorite } from '@/hooks/useFavoriteActions';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { AcupointName } from './AcupointName';
import { FavoriteButton } from './FavoriteButton';

/** The largest scale at which Shangyingxiang fits a row on a 320 pt screen. */
const MAX_NAME_FONT_SCALE = 1.8;

interface AcupointRowProps {
  acupoint: Acupoint;
  isLinkDisabled?: boolean;
  onFavoriteChange: ChangeFavorite;
}

/** Memoized, because a list calls `renderItem` for every row on each keystroke. */
export const AcupointRow = memo(function AcupointRow({
  acupoint,
  isLinkDisabled = false,
  onFavoriteChange,
}: AcupointRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const summary = t(acupoint.summaryKey);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${t(acupoint.nameKey)}, ${acupoint.id}, ${summary}`}
        disabled={isLinkDisabled}
        onPress={() => navigation.navigate('AcupointDetail', { acupointId: acupoint.id })}
        style={styles.link}
      >
        {!isLargeText && <FaceThumbnail path={acupoint.path} />}
        <View style={styles.text}>
          <AcupointName
            acupoint={acupoint}
            variant="rowTitle"
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          />
          <Text variant="caption">
            <Text variant="label" color="jade">
              {acupoint.id}
            </Text>
            {` · ${summary}`}
          </Text>
        </View>
      </Touchable>
      <FavoriteButton acupoint={acupoint} preset="plain" onChange={onFavoriteChange} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: 2,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1, paddingLeft: 10 },
});
