import {remoteServices} from '../remote';
import {showDialog} from './showDialog';

function confirmPayment() {
  return showDialog('Store', close => (
    <>
      <dl>
        <div>
          <dt>One-time purchase</dt>
          <dd>Shineproof: unlimited reports</dd>
        </div>
      </dl>
      <p>The preview charges nothing. The panel selects other outcomes.</p>
      <button className="primary" onClick={() => close(true)}>
        Pay
      </button>
    </>
  ));
}

export const billing = {
  ...remoteServices.billing,
  async purchase() {
    const isCancelled =
      (await remoteServices.billing.needsUserInput()) &&
      !(await confirmPayment());
    return isCancelled
      ? {status: 'cancelled'}
      : remoteServices.billing.purchase();
  },
};
