import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import { type Acupoint, ACUPOINTS } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { isDestinationLocked } from '@/domain/destinationAccess';
import { getElement } from '@/face/arrayElement';
import { useCarousel } from '@/hooks/useCarousel';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useOpenDestination } from '@/hooks/useOpenDestination';
import type { GatedDestination } from '@/navigation/routes';

import { MapCard } from './MapCard';
import { MapDiagram } from './MapDiagram';

/** Fits the longest name, Shangyingxiang, at a font scale of 1. */
const BASE_CARD_WIDTH = 146;
const CARD_GAP = spacing.sm;

function getDestination({ id }: Acupoint): GatedDestination {
  return { name: 'AcupointDetail', params: { acupointId: id } };
}

/** The face diagram above a carousel of cards. Both show and change one selected point. */
export function AcupointMap(): ReactNode {
  const { t } = useTranslation();
  const entitlements = useEntitlements();
  const { openDestination } = useOpenDestination();
  const { size: diagramSize, onLayout } = useLayoutSize();
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = Math.round(Math.min(BASE_CARD_WIDTH * fontScale, width - 2 * spacing.screen));
  const { selectedIndex, selectIndex, scrollViewProps } = useCarousel(
    ACUPOINTS.length,
    cardWidth + CARD_GAP,
  );

  function isLocked(acupoint: Acupoint): boolean {
    return isDestinationLocked(getDestination(acupoint), entitlements);
  }

  function selectAcupoint(acupoint: Acupoint): void {
    selectIndex(ACUPOINTS.indexOf(acupoint));
  }

  function openAcupoint(acupoint: Acupoint): void {
    selectAcupoint(acupoint);
    openDestination(getDestination(acupoint));
  }

  return (
    <View style={styles.map}>
      <View testID="map-diagram" onLayout={onLayout} style={styles.diagram}>
        {diagramSize && (
          <MapDiagram
            size={diagramSize}
            selectedAcupoint={getElement(ACUPOINTS, selectedIndex)}
            isLocked={isLocked}
            onSelect={selectAcupoint}
          />
        )}
      </View>
      <ScrollView
        {...scrollViewProps}
        testID="map-cards"
        style={styles.carousel}
        contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: (width - cardWidth) / 2 }}
      >
        {ACUPOINTS.map((acupoint, index) => (
          <MapCard
            key={acupoint.id}
            acupoint={acupoint}
            width={cardWidth}
            isSelected={index === selectedIndex}
            isLocked={isLocked(acupoint)}
            onPress={openAcupoint}
          />
        ))}
      </ScrollView>
      <Text variant="caption" align="center">
        {t(entitlements.fullMap ? 'acupoints.map.fullHint' : 'acupoints.map.freeHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, gap: spacing.sm, marginBottom: -spacing.md },
  diagram: { flexGrow: 1, minHeight: 200, marginHorizontal: -spacing.screen },
  carousel: { flexGrow: 0, marginHorizontal: -spacing.screen },
});
