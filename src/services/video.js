import { useVideoPlayer, VideoView } from 'expo-video';

/** Plays `url` at once, with the platform's own controls. */
function Player({ url, style }) {
  const player = useVideoPlayer(url, (createdPlayer) => createdPlayer.play());
  return <VideoView player={player} contentFit="contain" nativeControls style={style} />;
}

export const video = { Player };
