import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { matchRealtimeEvent } from '../redux/listeners';

/** Calls `handler(event)` for each socket event of `type` while the component is mounted. */
export function useRealtimeEvent(type, handler) {
  const dispatch = useDispatch();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const effect = ({ payload }) => handleEvent(payload);
    return dispatch(addListener({ predicate: matchRealtimeEvent(type), effect }));
  }, [dispatch, type]);
}
