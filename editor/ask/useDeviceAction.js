import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlanCheck } from '../../components/cloud/hooks/usePlanCheck';
import { useAdapters } from '../../context/AdaptersContext';
import { answerOnDevice } from '../../services/ask/answerOnDevice';

const IDLE_STATE = { status: 'idle' };

/**
 * The on-device counterpart of `useCloudAction`. `run` takes the request of `answerOnDevice`, and calls
 * `onReply({answer}, request)` on success. `status` is 'idle', 'generating' or 'failed'.
 */
export function useDeviceAction(onReply) {
  const adapters = useAdapters();
  const ensurePlan = usePlanCheck();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelRequest() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  async function runRequest(request) {
    cancelRequest();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    Keyboard.dismiss();
    if (!(await ensurePlan('onDeviceAssistant'))) return;
    setState({ status: 'generating' });
    try {
      const answer = await answerOnDevice(adapters, request);
      if (signal.aborted) return;
      onReply({ answer }, request);
      setState(IDLE_STATE);
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', error });
    }
  }

  return { ...state, run: runRequest, cancel: cancelRequest };
}
