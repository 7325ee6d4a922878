import { useId } from 'react';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { villageBox } from './mapProjection';
import { useColours } from './useColours';

const RIVER = 'M-16000 5200Q-9000 1200-5200 2600T-900 900T3400 1500T8200-1800T16000-3600';
const WOODS =
  'M-2900-2300q900-700 1500 100t-300 1200t-1200-1300Z M1300 1900q1100-300 1300 400t-900 500t-400-900Z M4600-3600q1800-500 2000 700t-1400 1000t-600-1700Z M-7200-400q1500-900 2100 300t-900 1300t-1200-1600Z';
const ROADS =
  'M-16000-3800Q-5000-1500 0 0T16000 2600 M1800-16000Q1100-3600 0 0T-2600 16000 M0 0Q2400-1200 9000-7000';

/** An invented countryside, in metres, with the village's true bounds dashed around it. */
export function MapDrawing({ left, top, width, height, metresPerPoint }) {
  const colours = useColours();
  const streets = useId();
  const fields = useId();
  const points = (count) => count * metresPerPoint;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={[left, top, points(width), points(height)].join(' ')}
    >
      <Defs>
        <Pattern
          id={streets}
          width={180}
          height={130}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(17)"
        >
          <Path d="M0 0H180V130H0Z" fill="none" stroke={colours.background} strokeWidth={14} />
          <Path
            d="M24 22h38v26H24Z M80 22h70v22H80Z M28 80h54v28H28Z M112 70h40v38h-40Z"
            fill={colours.outline}
            opacity={0.3}
          />
        </Pattern>
        <Pattern
          id={fields}
          width={620}
          height={440}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-24)"
        >
          <Path
            d="M0 0h240v170H0Z M380 0h240v250H380Z M120 250h260v190H120Z"
            fill={colours.success}
            opacity={0.06}
          />
        </Pattern>
      </Defs>
      <Rect {...villageBox} fill={colours.card} />
      <Rect {...villageBox} fill={colours.success} opacity={0.1} />
      <Rect {...villageBox} fill={`url(#${fields})`} />
      <Path d={WOODS} fill={colours.success} opacity={0.2} />
      <Circle r={1300} fill={`url(#${streets})`} />
      <G fill="none" strokeLinecap="round">
        <Path d={RIVER} stroke={colours.accent} opacity={0.4} strokeWidth={40 + points(4)} />
        <Path d={ROADS} stroke={colours.outline} opacity={0.5} strokeWidth={16 + points(4)} />
        <Path d={ROADS} stroke={colours.background} strokeWidth={16 + points(2)} />
        <Rect
          {...villageBox}
          stroke={colours.accent}
          strokeWidth={points(2)}
          strokeDasharray={[points(6), points(6)]}
        />
      </G>
    </Svg>
  );
}
