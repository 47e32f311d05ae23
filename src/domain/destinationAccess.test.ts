import type { GatedDestination } from '@/navigation/routes';

import { isDestinationLocked } from './destinationAccess';

describe('isDestinationLocked', () => {
  it.each([
    { guided: false, isLocked: true },
    { guided: true, isLocked: false },
  ])('returns $isLocked for Session with guided: $guided', ({ guided, isLocked }) => {
    const session: GatedDestination = {
      name: 'Session',
      params: { scenarioId: 'jaw', method: 'hands' },
    };
    expect(isDestinationLocked(session, { guided, fullMap: true })).toBe(isLocked);
  });

  describe.each(['AcupointDetail', 'FindAcupoint'] as const)('for %s', (name) => {
    it.each([
      { acupointId: 'EX-HN3', mapOrder: 1, fullMap: false, isLocked: false },
      { acupointId: 'LI20', mapOrder: 3, fullMap: false, isLocked: false },
      { acupointId: 'BL2', mapOrder: 4, fullMap: false, isLocked: true },
      { acupointId: 'BL2', mapOrder: 4, fullMap: true, isLocked: false },
    ] as const)(
      'returns $isLocked at mapOrder $mapOrder with fullMap: $fullMap',
      ({ acupointId, fullMap, isLocked }) => {
        const destination = { name, params: { acupointId } };
        expect(isDestinationLocked(destination, { guided: false, fullMap })).toBe(isLocked);
      },
    );
  });
});
