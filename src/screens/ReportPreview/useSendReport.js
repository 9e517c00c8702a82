import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

import {sendReport} from '../../actions/reports/sendReport';
import {useSheets} from '../../components/sheets/useSheets';
import {useRunAction} from '../../hooks/useRunAction';
import {SentSheet} from './SentSheet';

/**
 * @param options The options of `sendReport`, without `channel`.
 * @returns {{startSend: (channel: string) => Promise, cancelSend: Function, phase: 'idle' | 'creating' | 'sharing'}}
 */
export function useSendReport(options) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {openSheet} = useSheets();
  const [phase, setPhase] = useState('idle');
  const abortControllerRef = useRef(null);

  const cancelSend = useCallback(() => abortControllerRef.current?.abort(), []);

  // Leaving the screen cancels, so that the composer never opens over another one.
  useFocusEffect(useCallback(() => cancelSend, [cancelSend]));

  async function confirmSent({channel, report}) {
    const choice = await openSheet(SentSheet, {channel, report});
    if (choice === 'home') {
      navigation.popToTop();
    } else if (choice === 'view') {
      navigation.navigate('ReportViewer', {reportId: report.id});
    }
  }

  async function startSend(channel) {
    if (abortControllerRef.current) {
      return;
    }
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setPhase('creating');
    const result = await runAction(
      sendReport({
        ...options,
        channel,
        signal,
        onOpen: () => setPhase('sharing'),
      }),
    );
    abortControllerRef.current = null;
    setPhase('idle');
    if (result?.outcome === 'gated') {
      navigation.navigate('Unlock', {isGatedSend: true});
    } else if (result?.outcome === 'completed') {
      confirmSent(result);
    }
  }

  return {startSend, phase, cancelSend};
}
