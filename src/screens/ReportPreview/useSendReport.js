import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useStore} from 'react-redux';

import {sendReport} from '../../actions/reports/sendReport';
import {useSheets} from '../../components/sheets/useSheets';
import {getSendAccess} from '../../domain/entitlement';
import {useRunAction} from '../../hooks/useRunAction';
import {selectEntitlement} from '../../store/selectors';
import {SentSheet} from './SentSheet';

/**
 * @param options The options of `sendReport`, without `channel`.
 * @returns {{send: (channel: string) => Promise, cancel: Function, phase: 'idle' | 'creating' | 'sharing'}}
 */
export function useSendReport(options) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const store = useStore();
  const {openSheet} = useSheets();
  const [phase, setPhase] = useState('idle');
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function confirmSent({channel, report}) {
    const entitlement = selectEntitlement(store.getState());
    const isOnFreePlan = ['free', 'gated'].includes(
      getSendAccess(entitlement, new Date()),
    );
    const choice = await openSheet(SentSheet, {
      channel,
      report,
      freeSendsUsed: isOnFreePlan ? entitlement.freeSendsUsed : null,
    });
    if (choice === 'home') {
      navigation.popToTop();
    } else if (choice === 'view') {
      navigation.navigate('ReportViewer', {reportId: report.id});
    }
  }

  async function send(channel) {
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

  return {send, phase, cancel: () => abortControllerRef.current?.abort()};
}
