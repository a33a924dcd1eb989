export interface DisplayAdapter {
  /** Sets full brightness and keeps the display awake. The returned function restores both. */
  startPresentation(): () => void;
}
