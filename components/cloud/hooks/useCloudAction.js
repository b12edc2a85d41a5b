import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlanCheck } from './usePlanCheck';
import { useCurrentOverlay, useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { createId } from '../../../utils/createId';
import { ConsentSheet } from '../ConsentSheet';
import { describePayload } from '../describePayload';

const IDLE_STATE = { status: 'idle' };

/**
 * Runs the cloud `feature` from a component, with the paywall and the consent sheet. `onReply(reply, payload)`
 * is called on success. Closing its sheet or unmounting cancels the request.
 * Pass the result to `CloudStatus`.
 *
 * `run(payload)` also takes `async ({signal, onProgress}) => payload`, which is called once the checks have
 * passed. `status` is 'idle', 'confirming', 'preparing', 'sending' or 'failed'.
 */
export function useCloudAction(feature, onReply) {
  const { cloud } = useServices();
  const { showOverlay } = useOverlays();
  const ensurePlan = usePlanCheck();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  const isClosing = useCurrentOverlay()?.isClosing;

  // The cleanup runs when the sheet starts to close, after which it could not keep a reply.
  useEffect(() => () => controllerRef.current?.abort(), [isClosing]);

  async function runRequest(request) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function reportState(nextState) {
      if (signal.aborted) return;
      if (nextState.status === 'idle' || nextState.status === 'failed') controllerRef.current = null;
      setState(nextState);
    }

    function getPayload() {
      if (typeof request.payload !== 'function') return request.payload;
      reportState({ status: 'preparing' });
      return request.payload({
        signal,
        onProgress: (fraction) => reportState({ status: 'preparing', fraction }),
      });
    }

    async function requestConsent({ payload, cost }) {
      reportState({ status: 'confirming' });
      const hasConsented = await showOverlay(ConsentSheet, {
        groups: describePayload(request.feature, payload),
        cost,
      });
      if (hasConsented) reportState({ status: 'sending' });
      return hasConsented;
    }

    Keyboard.dismiss();
    reportState({ status: 'confirming' });
    try {
      const result = await cloud.runAction(
        { ...request, getPayload, signal },
        { showPaywall: ensurePlan, requestConsent },
      );
      if (result) await onReply(result.reply, result.payload);
      reportState(IDLE_STATE);
    } catch (error) {
      if (!error.code) console.warn(`${request.feature} failed unexpectedly`, error);
      reportState({ status: 'failed', error, request });
    }
  }

  return {
    feature,
    status: state.status,
    fraction: state.fraction,
    error: state.error,
    isBusy: state.status !== 'idle' && state.status !== 'failed',
    /** After a failure it keeps the `requestId`, so that an answer that was lost is not charged twice. */
    run: (payload) => runRequest({ feature, payload, requestId: state.request?.requestId ?? createId() }),
    retry: () => runRequest({ ...state.request, isRetry: true }),

    /** Stops the request, uncharged, or clears the error. */
    cancel() {
      controllerRef.current?.abort();
      controllerRef.current = null;
      setState(IDLE_STATE);
    },
  };
}
