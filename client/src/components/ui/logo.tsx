import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logo from '../../../assets/splash.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={logo} alt="" accessibilityLabel="" style={{ width: size, height: size }} />;
}
