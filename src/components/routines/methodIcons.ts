import type { IconName } from '@/components/common/Icon';
import type { Method } from '@/content/methods';

export const METHOD_ICONS: Record<Method, IconName> = {
  hands: 'hand-left-outline',
  tool: 'gua-sha',
};
