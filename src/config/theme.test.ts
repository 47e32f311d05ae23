import { getElement } from '@/face/arrayElement';

import { type ColorName, colors } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getChannel(colorName: ColorName, channelIndex: number) {
  const digits = colors[colorName].padEnd(9, 'F').slice(1 + 2 * channelIndex, 3 + 2 * channelIndex);
  return parseInt(digits, 16) / 255;
}

/** Returns the WCAG relative luminance of `layers`, composited from bottom to top. */
function getLuminance(layers: readonly ColorName[]) {
  return [0, 1, 2].reduce((luminance, channelIndex) => {
    const value = layers.reduce(
      (below, name) => below + (getChannel(name, channelIndex) - below) * getChannel(name, 3),
      0,
    );
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + getElement(LUMINANCE_WEIGHTS, channelIndex) * linearValue;
  }, 0);
}

function getContrastRatio(textColor: ColorName, backgroundLayers: readonly ColorName[]) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('text contrast', () => {
  const textColors = [
    'textPrimary',
    'textBody',
    'textSecondary',
    'accent',
    'jade',
    'amber',
  ] as const;

  it.each([
    'transparent',
    'card',
    'input',
    'surfaceHighlight',
    'accentFill',
    'jadeFill',
    'amberFill',
    'roseFill',
  ] as const)('is at least 4.5 on %s over the lightest background', (fill) => {
    const ratios = textColors.map((color) => getContrastRatio(color, ['backgroundMiddle', fill]));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each([
    ['textOnAccent', 'accent'],
    ['textPrimary', 'destructive'],
    ['rose', 'transparent'],
  ] as const)('is at least 4.5 for %s on %s', (textColor, fill) => {
    expect(getContrastRatio(textColor, ['backgroundMiddle', fill])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
