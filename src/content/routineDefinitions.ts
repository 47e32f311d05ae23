import type { Method } from './methods';
import type { ScenarioId } from './scenarioIds';
import {
  type FinishingPointIds,
  massageByHand,
  massageByTool,
  spreadOil,
  type StepTemplate,
} from './stepTemplates';

interface MassagePhases {
  readonly warmup: readonly StepTemplate[];
  readonly care: readonly StepTemplate[];
}

interface RoutineDefinition extends Record<Method, MassagePhases> {
  readonly finishingPointIds: FinishingPointIds;
}

/** The second argument of each massage step is its rep count. */
export const ROUTINE_DEFINITIONS: Record<ScenarioId, RoutineDefinition> = {
  brows: {
    hands: {
      warmup: [spreadOil('brows')],
      care: [
        massageByHand('underEye', 3),
        massageByHand('brow', 3),
        massageByHand('templeCircles', 8),
      ],
    },
    tool: {
      warmup: [spreadOil('brows'), massageByHand('underEye', 3), massageByHand('templeCircles', 5)],
      care: massageByTool('brow', 3),
    },
    finishingPointIds: ['BL2', 'EX-HN4', 'TE23', 'EX-HN5'],
  },
  forehead: {
    hands: {
      warmup: [spreadOil('forehead')],
      care: [
        massageByHand('foreheadUpwardCenter', 8),
        massageByHand('foreheadUpwardSide', 8),
        massageByHand('foreheadOutward', 8),
      ],
    },
    tool: {
      warmup: [spreadOil('forehead')],
      care: [
        ...massageByTool('foreheadUpwardCenter', 5),
        ...massageByTool('foreheadUpwardSide', 5),
        ...massageByTool('foreheadOutward', 5),
      ],
    },
    finishingPointIds: ['EX-HN3', 'GB14', 'EX-HN5'],
  },
  cheeks: {
    hands: {
      warmup: [spreadOil('cheeks'), massageByHand('cheekCircles', 8)],
      care: [
        massageByHand('smileLine', 8),
        massageByHand('lowerCheek', 8),
        massageByHand('cheekbone', 8),
        massageByHand('underEye', 3),
      ],
    },
    tool: {
      warmup: [spreadOil('cheeks'), massageByHand('underEye', 3)],
      care: [...massageByTool('lowerCheek', 6), ...massageByTool('cheekbone', 6)],
    },
    finishingPointIds: ['LI20', 'ST3', 'SI18'],
  },
  mouth: {
    hands: {
      warmup: [spreadOil('mouth')],
      care: [
        massageByHand('lowerLip', 6),
        massageByHand('upperLip', 6),
        massageByHand('smileLine', 5),
        massageByHand('lowerCheek', 6),
      ],
    },
    tool: {
      warmup: [spreadOil('mouth')],
      care: [
        massageByHand('lowerLip', 5),
        massageByHand('upperLip', 5),
        ...massageByTool('lowerCheek', 5),
      ],
    },
    finishingPointIds: ['CV24', 'ST4', 'LI19'],
  },
  jaw: {
    hands: {
      warmup: [spreadOil('jaw'), massageByHand('templeCircles', 8)],
      care: [
        massageByHand('jawline', 8),
        massageByHand('masseterCircles', 8),
        massageByHand('masseter', 8),
        massageByHand('lowerCheek', 6),
      ],
    },
    tool: {
      warmup: [spreadOil('jaw'), massageByHand('masseterCircles', 6)],
      care: [...massageByTool('jawline', 6), ...massageByTool('masseter', 5)],
    },
    finishingPointIds: ['CV24', 'ST6', 'ST7'],
  },
  morning: {
    hands: {
      warmup: [spreadOil('full'), massageByHand('cheekCircles', 6)],
      care: [
        massageByHand('jawline', 8),
        massageByHand('lowerCheek', 8),
        massageByHand('cheekbone', 8),
        massageByHand('underEye', 3),
        massageByHand('brow', 3),
        massageByHand('foreheadUpwardSide', 8),
        massageByHand('foreheadOutward', 8),
      ],
    },
    tool: {
      warmup: [spreadOil('full')],
      care: [
        ...massageByTool('jawline', 5),
        ...massageByTool('cheekbone', 5),
        ...massageByTool('brow', 3),
        ...massageByTool('foreheadOutward', 5),
      ],
    },
    finishingPointIds: ['LI20', 'BL2', 'EX-HN5'],
  },
  evening: {
    hands: {
      warmup: [spreadOil('full'), massageByHand('cheekCircles', 6)],
      care: [
        massageByHand('jawline', 8),
        massageByHand('masseterCircles', 8),
        massageByHand('masseter', 6),
        massageByHand('lowerLip', 6),
        massageByHand('upperLip', 6),
        massageByHand('smileLine', 6),
        massageByHand('lowerCheek', 8),
        massageByHand('cheekbone', 8),
        massageByHand('underEye', 3),
        massageByHand('brow', 3),
        massageByHand('templeCircles', 8),
        massageByHand('foreheadUpwardCenter', 6),
        massageByHand('foreheadUpwardSide', 6),
        massageByHand('foreheadOutward', 8),
      ],
    },
    tool: {
      warmup: [
        spreadOil('full'),
        massageByHand('masseterCircles', 5),
        massageByHand('lowerLip', 5),
        massageByHand('upperLip', 5),
        massageByHand('underEye', 3),
      ],
      care: [
        ...massageByTool('jawline', 5),
        ...massageByTool('lowerCheek', 5),
        ...massageByTool('cheekbone', 5),
        ...massageByTool('brow', 3),
        ...massageByTool('foreheadUpwardCenter', 5),
        ...massageByTool('foreheadOutward', 5),
      ],
    },
    finishingPointIds: ['ST6', 'ST4', 'SI18', 'ST2', 'EX-HN3', 'EX-HN5'],
  },
};
