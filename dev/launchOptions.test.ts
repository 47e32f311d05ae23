import { parseLaunchUrl } from './launchOptions';

describe('parseLaunchUrl', () => {
  it('returns no options for a null URL', () => {
    expect(parseLaunchUrl(null)).toEqual({});
  });

  it('reads the options from the query string', () => {
    expect(parseLaunchUrl('jadeline://app?userType=lifetime&logCount=12')).toEqual({
      userType: 'lifetime',
      logCount: 12,
    });
  });

  it('ignores unknown parameters', () => {
    expect(parseLaunchUrl('jadeline://app?platform=ios')).toEqual({});
  });

  it('names the option that has an invalid value', () => {
    expect(() => parseLaunchUrl('jadeline://app?userType=admin')).toThrow(/userType/);
  });
});
