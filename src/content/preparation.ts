import type { TranslationKey } from '@/i18n/translations';

import type { Method } from './methods';
import type { ScenarioId } from './scenarioIds';
import { type Area, getScenario } from './scenarios';

const ITEM_IDS = ['wash', 'oil', 'eyewear', 'tissue', 'phone', 'hair', 'tool'] as const;
export type PreparationItemId = (typeof ITEM_IDS)[number];

export interface Preparation {
  readonly scenarioId: ScenarioId;
  readonly method: Method;
  readonly itemId: PreparationItemId;
  readonly itemKey: TranslationKey;
  /** One-based position in the list. */
  readonly order: number;
}

const AREAS_NEAR_HAIRLINE: readonly Area[] = ['brows', 'forehead', 'full'];

function isItemRequired(itemId: PreparationItemId, area: Area, method: Method): boolean {
  if (itemId === 'hair') return AREAS_NEAR_HAIRLINE.includes(area);
  if (itemId === 'tool') return method === 'tool';
  return true;
}

export function getPreparation(scenarioId: ScenarioId, method: Method): readonly Preparation[] {
  const { area } = getScenario(scenarioId);
  const itemIds = ITEM_IDS.filter((itemId) => isItemRequired(itemId, area, method));

  return itemIds.map((itemId, index) => ({
    scenarioId,
    method,
    itemId,
    itemKey: `routines.preparation.items.${itemId}`,
    order: index + 1,
  }));
}
