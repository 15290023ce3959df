import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';

const RATES = [1, 1.5, 2];

/**
 * Plays an audio attachment. Its player exists from the first play until the screen is left.
 *
 * @param {import('../../../api/schema').components['schemas']['Attachment']} attachment
 */
export function useAudioPlayback({ url, durationMs = 0 }) {
  const { t } = useTranslation('conversation');
  const { audio } = useServices();
  const { showToast } = useToast();
  const playerRef = useRef(null);
  const [status, setStatus] = useState(null);
  const [rate, setRate] = useState(RATES[0]);
  const duration =
    Number.isFinite(status?.duration) && status.duration > 0 ? status.duration : durationMs / 1000;

  const releasePlayer = useCallback(() => {
    playerRef.current?.release();
    playerRef.current = null;
    setStatus(null);
    setRate(RATES[0]);
  }, []);
  useFocusEffect(useCallback(() => releasePlayer, [releasePlayer]));

  function handleStatus(nextStatus) {
    if (nextStatus.error) {
      showToast(t('bubble.playFailed'), 'error');
    }
    if (nextStatus.error || nextStatus.didJustFinish) {
      releasePlayer();
    } else {
      setStatus(nextStatus);
    }
  }

  function togglePlayback() {
    playerRef.current ??= audio.createPlayer(url, handleStatus);
    return status?.playing ? playerRef.current.pause() : playerRef.current.play();
  }

  function cycleRate() {
    const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];
    playerRef.current.setRate(nextRate);
    setRate(nextRate);
  }

  return {
    hasStarted: status !== null,
    isPlaying: Boolean(status?.playing),
    isBuffering: Boolean(status?.isBuffering),
    position: status?.currentTime ?? 0,
    duration,
    rate,
    togglePlayback,
    cycleRate,
    seekToRatio: (ratio) => playerRef.current?.seekTo(Math.min(Math.max(ratio, 0), 1) * duration),
  };
}
