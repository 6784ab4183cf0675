export const STACK_OPTIONS = {
  headerShown: false,
  // iOS 26 goes back on a swipe from anywhere, which competes with panning a drawing. The edge still works.
  fullScreenGestureEnabled: false,
};
