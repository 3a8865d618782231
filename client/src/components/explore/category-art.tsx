import type { Category } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { THEMES } from '../../config/branding';

const { primary, secondary, accent, card: white } = THEMES.customer;
const [night, water, leaf, grass] = ['#3B1A7A', '#5CC8F5', '#16A36A', '#35C486'];

const DRAWINGS: Record<Category, ReactElement> = {
  chalet: (
    <>
      <Circle cx={17} cy={12} r={6} fill={accent} />
      <Path d="M10 30h20V19h26v29H10z" fill={white} />
      <Path d="M8 29h22M28 18h30" stroke={primary} strokeWidth={4} />
      <Path d="M38 48v-9a5 5 0 0 1 10 0v9z" fill={night} />
      <Path d="M15 35h5v7h-5zM23 35h5v7h-5zM36 24h14v5H36z" fill={accent} />
      <Path d="M67 48q2-13-1-25" stroke={night} strokeWidth={2.5} />
      <Path
        d="M66 23q-9-5-13 5 7-4 13-5-3-11-12-7 7 2 12 7 1-11 11-9-7 3-11 9 10-5 13 5-7-4-13-5z"
        fill={leaf}
      />
      <Rect x={5} y={48} width={70} height={11} rx={5.5} fill={water} />
      <Path d="M15 54q3-3 6 0t6 0M46 54q3-3 6 0t6 0 6 0" stroke={white} strokeWidth={1.5} />
    </>
  ),
  pitch: (
    <>
      <Path d="M12 10l26 22H16zM68 10L42 32h22z" fill={white} opacity={0.75} />
      <Path d="M10 12v32M70 12v32" stroke={night} strokeWidth={2} />
      <Path d="M6 11l9-3M74 11l-9-3" stroke={accent} strokeWidth={6} />
      <Path d="M17 31h46l13 26H4z" fill={leaf} stroke={leaf} strokeWidth={4} />
      <Path d="M24 29h8l-5 30H14zM40 29h8l5 30H40zM56 29h7l14 30H66z" fill={grass} />
      <G stroke={white} strokeWidth={1.3}>
        <Path d="M18 33h44l10 22H8zM40 33v22M15 39h8l-3 10h-9M65 39h-8l3 10h9" />
        <Ellipse cx={40} cy={44} rx={8} ry={4} />
      </G>
      <Circle cx={40} cy={15} r={9} fill={white} stroke={night} strokeWidth={1.3} />
      <Path
        d="M40 11.5l3.3 2.4-1.2 3.9h-4.2l-1.2-3.9zV6M43.3 14l5-1.7M42 17.8l3.2 4.4M38 17.8l-3.2 4.4M36.7 14l-5-1.7"
        fill={night}
        stroke={night}
      />
    </>
  ),
  hall: (
    <>
      <Path d="M9 5h62v48H9z" fill={white} />
      <Path d="M40 5v17M31 17q0 7 9 6 9 1 9-6" stroke={night} strokeWidth={1.5} />
      <Path d="M31 15v-1M49 15v-1M40 25v1" stroke={accent} strokeWidth={4.5} />
      <Path d="M29 47v-6q0-6 6-6 3 0 5 2 2-2 5-2 6 0 6 6v6z" fill={primary} />
      <Path d="M27 43v8-3h26v3-8" stroke={night} strokeWidth={3} />
      <Path d="M7 5h24q-3 20-17 29 5 8 5 19H7zM73 5H49q3 20 17 29-5 8-5 19h12z" fill={secondary} />
      <Path d="M5 5h70M7 34h7M73 34h-7" stroke={accent} strokeWidth={3.5} />
      <Rect x={3} y={52} width={74} height={7} rx={3.5} fill={primary} />
    </>
  ),
};

export function CategoryArt({ category }: { category: Category }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={84}
      height={63}
      viewBox="0 0 80 60"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {DRAWINGS[category]}
    </Svg>
  );
}
