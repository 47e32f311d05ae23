import { getFacePath } from '@/content/facePaths';
import type { Scenario } from '@/content/scenarios';
import { DIAGRAM_CROPS, type DiagramCrop, getPathCrop } from '@/face/diagram';

/** Returns the whole face for a full-face scenario, and otherwise a crop of its first cover path. */
export function getScenarioCrop(scenario: Scenario, heightFraction: number): DiagramCrop {
  if (scenario.area === 'full') return DIAGRAM_CROPS.face;
  return getPathCrop(getFacePath(scenario.coverPathIds[0]), heightFraction);
}
