// Reanimated and Gesture Handler.
export { BreathView } from '@pages/player/breath/BreathView';
export { EntryList } from '@pages/playlists/EntryList';
