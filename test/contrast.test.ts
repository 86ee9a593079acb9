import { BASEMAP_PALETTES } from '@truck-nav/core';
import { DARK, LIGHT, SIGN } from '../src/shared/theme/colours';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [light, dark] = pair.map(luminance).sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ['light', LIGHT, BASEMAP_PALETTES.day],
  ['dark', DARK, BASEMAP_PALETTES.night],
])('every text pair meets WCAG AA: %s', (_name, colours, map) => {
  const tones = Object.values(colours.tones);
  const inks = [colours.text, colours.muted, colours.accent, ...tones.map(tone => tone.text)];
  const pairs = [
    ...inks.flatMap(ink =>
      [colours.ground, colours.panel, colours.raised, map.halo].map(ground => [ink, ground]),
    ),
    ...tones.flatMap(tone => [
      [tone.text, tone.tint],
      [tone.onFill, tone.fill],
    ]),
    [colours.onAccent, colours.accent],
    [map.label, map.halo],
    [map.place, map.halo],
    [SIGN.plate, SIGN.guide],
    [SIGN.ink, SIGN.plate],
  ];
  expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
  expect(contrast(colours.border, colours.panel)).toBeGreaterThanOrEqual(3);
});
