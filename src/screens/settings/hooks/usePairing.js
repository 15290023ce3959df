import { useEffect } from 'react';

import { useGetPairingQuery, useStartPairingMutation } from '../../../redux/endpoints/channels';

const POLLING_INTERVAL_MS = 2000;

/**
 * Starts linking a QR WhatsApp channel, and polls for its current code. `pairing` is a Pairing, or
 * undefined while an attempt starts. `restartPairing(phone?)` asks for a typed code when it has a
 * phone number, and returns the request.
 */
export function usePairing(channelId) {
  const [startPairing, attempt] = useStartPairingMutation();
  const poll = useGetPairingQuery(
    { channelId, attemptId: attempt.requestId },
    { skip: !attempt.isSuccess, pollingInterval: POLLING_INTERVAL_MS },
  );

  useEffect(() => {
    startPairing({ channelId });
  }, [channelId, startPairing]);

  const pairing = poll.currentData ?? attempt.data;
  const failure = pairing?.state === 'failed' ? { code: pairing.errorCode } : undefined;
  return {
    pairing,
    error: attempt.error ?? failure ?? poll.error,
    restartPairing: (phone) => startPairing({ channelId, phone }),
  };
}
