import { discardMedia } from '../discard-media';

export function useMediaActions() {
  return { discardMedia };
}
