import type { Camera } from '@/services/interfaces';

/** Metro picks camera.android.tsx or camera.ios.tsx: each imports libraries that only it links. */
export const camera: Camera;
