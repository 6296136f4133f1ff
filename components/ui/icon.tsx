import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colorTokens, type ColorToken } from '@/constants/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colorTokens[color]} />;
}
