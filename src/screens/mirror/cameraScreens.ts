/** One download holds all that uses the camera, the pose model or the stroke network. */
export { default as MirrorLiveScreen } from './MirrorLiveScreen';
export { default as MirrorSetupScreen } from './MirrorSetupScreen';
