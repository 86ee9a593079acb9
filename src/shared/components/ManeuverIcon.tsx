import { RADIANS_PER_DEGREE, type Maneuver } from '@truck-nav/core';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColours } from '../theme';
import { Icon } from './Icon';

/** A stem in a box of 48, and where its arrowhead sits and points. Right turns are drawn; left ones mirror them. */
type Arrow = [stem: string, x: number, y: number, headingDeg: number, ghost?: string];

const STRAIGHT: Arrow = ['M24 44V16', 24, 16, 0];
const ARROWS: Record<string, Arrow> = {
  right: ['M14 44V28q0-10 10-10h8', 32, 18, 90],
  slight_right: ['M18 44V31q0-4 3-7l8-8', 29, 16, 45],
  sharp_right: ['M13 44V13q0-6 5-2l15 16', 33, 27, 135],
  keep_right: ['M24 44V33q0-4 3-7l7-9', 34, 17, 35, 'M24 33q0-4-3-7L10 11'],
  exit_right: ['M16 44V35q0-4 4-8l11-9', 31, 18, 50, 'M16 35V5'],
  // Traffic keeps left, so a U-turn swings to the right.
  uturn: ['M13 44V18a10 10 0 0 1 20 0v12', 33, 30, 180],
  merge: ['M12 44q0-8 7-12t7-10v-6', 26, 16, 0, 'M38 44q0-8-6-12t-6-10'],
};

const RING = { x: 24, y: 24, radius: 8 };
const DEGREES_PER_EXIT = 90;

/** Enters from the bottom and runs clockwise to its exit. */
export function roundaboutArrow(exit = 2): Arrow {
  const sweptDeg = Math.min(310, exit * DEGREES_PER_EXIT);
  const headingDeg = (180 + sweptDeg) % 360;
  const at = (radius: number) => [
    RING.x + radius * Math.sin(headingDeg * RADIANS_PER_DEGREE),
    RING.y - radius * Math.cos(headingDeg * RADIANS_PER_DEGREE),
  ];
  const [x, y] = at(RING.radius + 5);
  return [
    `M24 45V${RING.y + RING.radius}A${RING.radius} ${RING.radius} 0 ${sweptDeg > 180 ? 1 : 0} 1 ${at(RING.radius).join(' ')}L${x} ${y}`,
    x,
    y,
    headingDeg,
  ];
}

interface Props {
  maneuver: Maneuver;
  roundaboutExit?: number;
  size?: number;
  colour?: string;
}

export function ManeuverIcon({ maneuver, roundaboutExit, size = 32, colour }: Props) {
  const { text } = useColours();
  const ink = colour ?? text;
  if (maneuver === 'arrive' || maneuver === 'ferry')
    return (
      <Icon name={maneuver === 'ferry' ? 'ferry' : 'flag-checkered'} size={size} colour={ink} />
    );
  const shown = maneuver === 'roundabout_exit' ? 'slight_left' : maneuver;
  const [stem, x, y, headingDeg, ghost] =
    shown === 'roundabout'
      ? roundaboutArrow(roundaboutExit)
      : (ARROWS[shown.replace('left', 'right')] ?? STRAIGHT);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G
        transform={shown.endsWith('left') ? 'translate(48 0) scale(-1 1)' : undefined}
        fill="none"
        stroke={ink}
        strokeWidth={6}
        strokeLinejoin="round"
      >
        {shown === 'roundabout' && (
          <Circle cx={RING.x} cy={RING.y} r={RING.radius} strokeWidth={4} opacity={0.35} />
        )}
        {ghost && <Path d={ghost} opacity={0.35} />}
        <Path d={stem} strokeWidth={shown === 'roundabout' ? 5 : 6} />
        <Path
          d="M0-11L9 1H-9z"
          transform={`translate(${x} ${y}) rotate(${headingDeg})`}
          fill={ink}
          stroke="none"
        />
      </G>
    </Svg>
  );
}
