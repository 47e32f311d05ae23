import { type AcupointArea, ACUPOINTS } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { createAcupointSearch } from '@/domain/acupointSearch';
import {
  type AcupointSection,
  getAcupointSections,
  sortAcupoints,
} from '@/domain/acupointSections';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { zh } from '@/i18n/zh';

const searchAcupoints = createAcupointSearch([en, zh, ja]);

interface AcupointSections {
  sections: readonly AcupointSection[];
  hasMatchesInOtherAreas: boolean;
}

/** Returns alphabetical sections for a blank `query`, and otherwise one section of ranked matches. */
export function useAcupointSections(query: string, area: AcupointArea | null): AcupointSections {
  const { t, locale } = useTranslation();
  const isSearching = query.trim() !== '';
  const matches = isSearching
    ? searchAcupoints(sortAcupoints(ACUPOINTS, locale), query)
    : ACUPOINTS;
  const acupoints = matches.filter((acupoint) => area === null || acupoint.area === area);
  const title = t('acupoints.explore.resultCount', { count: acupoints.length });

  return {
    sections:
      isSearching && acupoints.length > 0
        ? [{ title, acupoints }]
        : getAcupointSections(acupoints, locale),
    hasMatchesInOtherAreas: matches.length > acupoints.length,
  };
}
