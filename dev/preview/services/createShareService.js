import {callRemote, remoteServices} from '../remote';
import {showDialog} from './showDialog';

const SHEETS = {
  composeMail: {title: 'New mail', actionLabel: 'Send'},
  shareFile: {title: 'Share sheet', actionLabel: 'Share'},
};

function ShareSheet({request, fileUri, actionLabel, onComplete}) {
  const fields = Object.entries({
    To: request.recipient,
    Subject: request.subject,
    Message: request.message,
  }).filter(([, value]) => value !== undefined);

  return (
    <>
      <dl>
        {fields.map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <a className="attachment" href={fileUri} target="_blank" rel="noreferrer">
        {request.path.split('/').pop()}
      </a>
      <p>The preview sends nothing. The link opens the real file.</p>
      <button className="primary" onClick={onComplete}>
        {actionLabel}
      </button>
    </>
  );
}

export function createShareService(getDisplayUri) {
  async function requestShare(method, request) {
    if (await remoteServices.shareService.needsUserInput(method)) {
      const {title, actionLabel} = SHEETS[method];
      const fileUri = getDisplayUri(request.path);
      const outcome = await showDialog(title, close => (
        <ShareSheet
          request={request}
          fileUri={fileUri}
          actionLabel={actionLabel}
          onComplete={() => close('completed')}
        />
      ));
      await callRemote('preview', 'selectShareOutcome', outcome ?? 'cancelled');
    }
    return remoteServices.shareService[method](request);
  }

  return {
    composeMail: request => requestShare('composeMail', request),
    shareFile: request => requestShare('shareFile', request),
  };
}
