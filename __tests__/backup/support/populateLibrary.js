import {saveBusinessProfile} from '../../../src/actions/businessProfile';
import {saveClient, saveProperty} from '../../../src/actions/clients';
import {createJob, deleteJob, editJob} from '../../../src/actions/jobs';
import {sendReport} from '../../../src/actions/reports/sendReport';
import {saveIssue} from '../../../src/domain/issues';
import {setRoomNote} from '../../../src/domain/rooms';
import {createId} from '../../../src/utils/createId';
import {addPhotoSteps} from '../../support/photoLibrary';

async function addPhoto(steps, target, photo) {
  if (photo) {
    await steps.takePhoto({target, content: photo.content});
    await steps.annotatePhoto({
      target,
      shapes: photo.shapes,
      content: 'annotated copy',
    });
    await steps.finishResizing();
  }
}

async function addJob(
  library,
  {client, property, title, rooms, issues, isSent, isDeleted},
) {
  const {dispatch} = library.store;
  const clientId = await dispatch(saveClient(client));
  const propertyId = await dispatch(saveProperty({clientId, ...property}));
  const jobId = await dispatch(createJob({clientId, propertyId, title, rooms}));
  const steps = addPhotoSteps(library, jobId);
  for (const [index, {note, before, after}] of rooms.entries()) {
    await dispatch(
      editJob(jobId, job =>
        setRoomNote(job, {roomId: job.rooms[index].id, note}),
      ),
    );
    await addPhoto(steps, steps.getTarget(index, 'before'), before);
    await addPhoto(steps, steps.getTarget(index, 'after'), after);
  }
  for (const {photo, ...fields} of issues) {
    const issueId = createId();
    await dispatch(
      editJob(jobId, job =>
        saveIssue(job, {...fields, issueId, roomId: job.rooms[0]?.id}),
      ),
    );
    await addPhoto(steps, {issueId}, photo);
  }
  if (isSent && rooms.length > 0) {
    // Printing needs Chromium, and a backup treats a PDF as any other bytes.
    library.services.pdfGenerator.generatePdf = () =>
      steps.writeCacheFile(`%PDF ${jobId}`);
    await dispatch(
      sendReport({jobId, paper: 'A4', layout: 'sideBySide', channel: 'mail'}),
    );
  }
  if (isDeleted) {
    await dispatch(deleteJob(jobId));
  }
}

/** Builds a value of `arbitraryLibrary` in an open test library, through the app's actions. */
export async function populateLibrary(library, {profile, jobs}) {
  if (profile) {
    await library.store.dispatch(saveBusinessProfile(profile));
  }
  for (const job of jobs) {
    await addJob(library, job);
  }
}
