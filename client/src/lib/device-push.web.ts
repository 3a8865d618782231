import type { DevicePush } from './device-push';

/** A browser relies on the banner and the badges. */
export const devicePush: DevicePush = { watchToken: () => undefined, watchTaps: () => undefined };
