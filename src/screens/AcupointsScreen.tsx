import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AcupointMap } from '@/components/acupoints/AcupointMap';
import { ExploreList } from '@/components/acupoints/ExploreList';
import { FavoriteLimitSheet } from '@/components/acupoints/FavoriteLimitSheet';
import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import type { TabScreenProps } from '@/navigation/routes';

const VIEWS = ['explore', 'map'] as const;

export function AcupointsScreen({ navigation, route }: TabScreenProps<'Acupoints'>): ReactNode {
  const { t } = useTranslation();
  const { changeFavorite, isLimitSheetVisible, closeLimitSheet } = useFavoriteActions();
  const selectedView = route.params?.view ?? 'explore';

  return (
    <Screen
      isScrollable={selectedView === 'map'}
      header={
        <View style={styles.header}>
          <ScreenTitle title={t('common.tabs.Acupoints')} />
          <SegmentedControl
            options={VIEWS.map((view) => ({ value: view, label: t(`acupoints.views.${view}`) }))}
            selectedValue={selectedView}
            onSelect={(view) => navigation.setParams({ view })}
          />
        </View>
      }
    >
      {selectedView === 'map' ? <AcupointMap /> : <ExploreList onFavoriteChange={changeFavorite} />}
      <FavoriteLimitSheet isVisible={isLimitSheetVisible} onClose={closeLimitSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
