import { getChannels } from '@/theme/color';
import { THEMES } from '@/theme/themes';

const MIN_CONTRAST = 4.5;
const TONES = ['link', 'eligible', 'atRisk', 'notEligible', 'incomplete'];

function getLuminance(color) {
  const [red, green, blue] = getChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$name theme', ({ colors, tints }) => {
  describe.each(['background', 'surface'])('on %s', (background) => {
    test.each(['onSurface', 'onSurfaceVariant', ...TONES])('%s text has a contrast of 4.5', (text) => {
      expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  test.each(TONES)('%s text has a contrast of 4.5 on its tint', (tone) => {
    expect(getContrast(colors[tone], tints[tone])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('onPrimary text has a contrast of 4.5 on primary', () => {
    expect(getContrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
