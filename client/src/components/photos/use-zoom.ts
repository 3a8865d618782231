import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps, ViewStyle } from 'react-native';
import type { Size } from '../../lib/photos/upload-size';

const MOST_ZOOM = 6;
const DOUBLE_TAP = { zoom: 2.5, withinMs: 300 };

interface Pose {
  scale: number;
  x: number;
  y: number;
}

/** Where the fingers are: their midpoint, and how far apart (0 for one finger). */
interface Grip {
  x: number;
  y: number;
  spread: number;
}

interface Zoom {
  gestures: ViewProps;
  style: ViewStyle;
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomBy(factor: number): void;
  reset(): void;
}

const AT_REST: Pose = { scale: 1, x: 0, y: 0 };

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pinch, drag and double tap for a picture that fills `frame`, with touch or a mouse. */
export function useZoom(frame: Size): Zoom {
  const [pose, setPose] = useState(AT_REST);
  const grip = useRef<Grip>({ x: 0, y: 0, spread: 0 });
  const lastTapAt = useRef(0);

  function move(factor: number, dx = 0, dy = 0): void {
    setPose((before) => {
      const scale = clamp(before.scale * factor, 1, MOST_ZOOM);
      const shift = (offset: number, by: number, side: number): number => {
        const slack = (side * (scale - 1)) / 2;
        return clamp((offset * scale) / before.scale + by, -slack, slack);
      };
      return { scale, x: shift(before.x, dx, frame.width), y: shift(before.y, dy, frame.height) };
    });
  }

  function regrip(event: GestureResponderEvent): void {
    grip.current = gripOf(event);
  }

  return {
    gestures: {
      onStartShouldSetResponder: () => true,
      onResponderGrant() {
        const isSecondTap = Date.now() - lastTapAt.current < DOUBLE_TAP.withinMs;
        lastTapAt.current = isSecondTap ? 0 : Date.now();
        if (isSecondTap) move(pose.scale > 1 ? 0 : DOUBLE_TAP.zoom);
      },
      onResponderStart: regrip,
      onResponderEnd: regrip,
      onResponderMove(event) {
        const before = grip.current;
        regrip(event);
        const { x, y, spread } = grip.current;
        move(before.spread && spread ? spread / before.spread : 1, x - before.x, y - before.y);
      },
    },
    style: { transform: [{ translateX: pose.x }, { translateY: pose.y }, { scale: pose.scale }] },
    canZoomIn: pose.scale < MOST_ZOOM,
    canZoomOut: pose.scale > 1,
    zoomBy: move,
    reset: () => setPose(AT_REST),
  };
}
