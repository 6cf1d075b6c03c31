// Reanimated and Gesture Handler.
export { default as BreathView } from '@pages/player/breath/BreathView';
export { EntryList } from '@pages/playlists/EntryList';
