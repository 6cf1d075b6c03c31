import { VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { videoPlayer } from '@player/video/engine';

export function Picture() {
  return (
    <VideoView
      player={videoPlayer()}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
