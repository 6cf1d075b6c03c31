import { VideoView } from 'expo-video';
import { memo, useEffect, useRef } from 'react';
import { onScreen } from '@player/video/element';

export const Picture = memo(function Picture() {
  const view = useRef<VideoView>(null);
  useEffect(() => {
    onScreen.setState({ element: view.current?.nativeRef.current });
    return () => onScreen.setState({ element: null });
  }, []);
  return (
    <VideoView
      ref={view}
      playsInline
      player={null}
      nativeControls={false}
      contentFit="contain"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
});
