import {getRoom} from '../../domain/rooms';
import {useRetainedSelector} from '../../hooks/useRetainedSelector';
import {selectJob} from '../../store/selectors';
import {RoomEditor} from './RoomEditor';

export function RoomDetailScreen({route}) {
  const {jobId, roomId} = route.params;
  // While a deleted room animates away, it shows as the job last had it.
  const job = useRetainedSelector(state => {
    const storedJob = selectJob(state, jobId);
    return storedJob && getRoom(storedJob, roomId) && storedJob;
  });
  // The key resets the note, the pair and the scroll position for the next room.
  return <RoomEditor key={roomId} job={job} room={getRoom(job, roomId)} />;
}
