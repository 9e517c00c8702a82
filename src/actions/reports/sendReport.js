import {FREE_SEND_LIMIT, getSendAccess} from '../../domain/entitlement';
import {t} from '../../languages/i18n';
import {selectNextReportNumber} from '../../store/reportSelectors';
import {selectAppSettings, selectEntitlement} from '../../store/selectors';
import {createId} from '../../utils/createId';
import {UserError} from '../../utils/UserError';
import {commitChanges} from '../commitChanges';
import {deliverReport} from './deliverReport';
import {selectRepeatedReport, selectReportSource} from './sendSelectors';
import {hasStoredPdf} from './storedReports';
import {writeReportPdf} from './writeReportPdf';

/** Free space for the transaction that records a send. */
const MIN_FREE_BYTES = 5e6;

/** The `getState` functions of the stores that have a send in progress. */
const sendingStores = new WeakSet();

/** Fails before anything is sent rather than after. */
async function assertSpaceToRecord(fileSystem) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new UserError(
      `${freeBytes} bytes are free; a send needs ${MIN_FREE_BYTES}`,
      {
        userMessage: t('errors.diskFull'),
      },
    );
  }
}

/** Writes the PDF into the library and resolves to its URI. Until a record names it, any launch removes it. */
const storePdf =
  options =>
  async (dispatch, _getState, {files}) => {
    const {path} = await dispatch(writeReportPdf(options));
    return files.addFile(path, 'pdf');
  };

const setNextReportNumber = nextReportNumber =>
  commitChanges({appSettings: {nextReportNumber}});

/** Reads `state` after the share, since the job and the entitlement can change during it. */
function getSendChanges(state, report) {
  const {freeSendsUsed} = selectEntitlement(state);
  const source = selectReportSource(state, report.jobId);
  const changes = {reports: {[report.id]: report}};
  if (report.countsTowardQuota) {
    changes.entitlement = {
      freeSendsUsed: Math.min(FREE_SEND_LIMIT, freeSendsUsed + 1),
    };
  }
  if (source) {
    const status = source.contentHash === report.contentHash ? 'sent' : 'ready';
    changes.jobs = {[report.jobId]: {...source.records.job, status}};
  }
  return changes;
}

const sendNewReport =
  options =>
  async (dispatch, getState, {services, files}) => {
    const {jobId, paper, layout, recipient} = options;
    const state = getState();
    const access = getSendAccess(selectEntitlement(state), new Date());
    if (access === 'gated') {
      return {outcome: 'gated'};
    }
    const {content, contentHash} = selectReportSource(state, jobId);
    const draft = {
      id: createId(),
      jobId,
      paper,
      layout,
      countsTowardQuota: access === 'free',
      reportNumber: selectNextReportNumber(state),
      contentHash,
      clientName: content.clientName,
      propertyLabel: content.propertyLabel,
      visitDate: content.visitDate,
      pdfUri: await dispatch(storePdf(options)),
    };
    const {nextReportNumber} = selectAppSettings(state);
    let delivery;
    try {
      await assertSpaceToRecord(services.fileSystem);
      // Reserved first: the PDF may reach the client even if the app is terminated.
      await dispatch(setNextReportNumber(draft.reportNumber + 1));
      delivery = await dispatch(deliverReport(draft, options));
    } finally {
      if (delivery?.outcome !== 'completed') {
        await dispatch(setNextReportNumber(nextReportNumber));
        await files.removeFiles([draft.pdfUri]);
      }
    }
    if (delivery.outcome !== 'completed') {
      return delivery;
    }
    const report = {
      ...draft,
      sentAt: new Date().toISOString(),
      recipientEmail: delivery.channel === 'mail' ? recipient : null,
    };
    await dispatch(commitChanges(getSendChanges(getState(), report)));
    return {...delivery, report};
  };

/** A lost PDF is written again under the same number, since its content is unchanged. */
const resendReport = (storedReport, options) => async dispatch => {
  let report = storedReport;
  if (!(await dispatch(hasStoredPdf(report)))) {
    report = {...report, pdfUri: await dispatch(storePdf(options))};
    await dispatch(commitChanges({reports: {[report.id]: report}}));
  }
  return {...(await dispatch(deliverReport(report, options))), report};
};

/**
 * Sends a job's report, and on completion stores the Report, the count and
 * the job's status in one transaction.
 * @param options `jobId`, and the options of `writeReportPdf` and `deliverReport`.
 * @returns {Promise<{outcome: 'completed' | 'cancelled' | 'gated' | 'busy', channel?, report?}>}
 */
export const sendReport = options => async (dispatch, getState) => {
  if (sendingStores.has(getState)) {
    return {outcome: 'busy'};
  }
  sendingStores.add(getState);
  try {
    const {client} = selectReportSource(getState(), options.jobId).records;
    const sendOptions = {...options, recipient: client.email};
    const repeatedReport = selectRepeatedReport(getState(), options);
    return await dispatch(
      repeatedReport
        ? resendReport(repeatedReport, sendOptions)
        : sendNewReport(sendOptions),
    );
  } catch (error) {
    if (options.signal?.aborted) {
      return {outcome: 'cancelled'};
    }
    throw error;
  } finally {
    sendingStores.delete(getState);
  }
};
