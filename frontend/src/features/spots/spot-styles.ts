import type { SpotStyle } from '@/services/api-schema.gen';

export const SPOT_STYLES: SpotStyle[] = ['fpv', 'cinematic', 'miniquad', 'fun'];
