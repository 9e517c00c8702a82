import Camera from 'lucide-react-native/icons/camera';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {createJob} from '../../actions/jobs';
import {ActionPanel} from '../../components/ActionPanel';
import {Button} from '../../components/Button';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {useSheets} from '../../components/sheets/useSheets';
import {roomNameSchema} from '../../domain/fieldSchemas';
import {listRoomSources} from '../../domain/roomSources';
import {useRunAction} from '../../hooks/useRunAction';
import {selectPropertyJobs} from '../../store/listSelectors';
import {selectClient, selectProperty} from '../../store/selectors';
import {selectRoomTemplates} from '../../store/templateSelectors';
import {joinDetails} from '../../utils/joinDetails';
import {RoomSourceCard} from './RoomSourceCard';
import {StepHeading} from './StepHeading';

const TEMPLATE_SECTION_TYPES = ['template', 'blank'];

/** Reads the sources once, since creating the job changes them while this step is still visible. */
function useRoomSources(property) {
  const store = useStore();
  const [sources] = useState(() =>
    listRoomSources({
      property,
      propertyJobs: selectPropertyJobs(store.getState(), property.id),
      templates: selectRoomTemplates(store.getState()),
    }),
  );
  return sources;
}

export function RoomsStep({propertyId, selectedKey, onSelect, onCreate}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const {promptText} = useSheets();
  const property = useSelector(state => selectProperty(state, propertyId));
  const client = useSelector(state => selectClient(state, property.clientId));
  const sources = useRoomSources(property);
  const selectedSource =
    sources.find(source => source.key === selectedKey) ?? sources[0];

  function createSelectedJob() {
    const options = {
      ...selectedSource.structure,
      clientId: client.id,
      propertyId,
    };
    if (options.rooms.length > 0) {
      return runAction(createJob(options));
    }
    return promptText({
      title: t('newJob.rooms.firstRoomTitle'),
      label: t('listEditor.roomName'),
      placeholder: t('newJob.rooms.roomNameExample'),
      submitLabel: t('newJob.rooms.openCamera'),
      schema: roomNameSchema,
      onSubmit: name => dispatch(createJob({...options, rooms: [{name}]})),
    });
  }

  async function startJob() {
    const jobId = await createSelectedJob();
    if (jobId) {
      onCreate(jobId);
    }
  }

  const renderSource = source => (
    <RoomSourceCard
      key={source.key}
      source={source}
      isSelected={source === selectedSource}
      onPress={() => onSelect(source.key)}
    />
  );
  const isInTemplateSection = source =>
    TEMPLATE_SECTION_TYPES.includes(source.type);

  return (
    <>
      <ScreenScrollView>
        <StepHeading
          title={t('newJob.rooms.title')}
          subtitle={joinDetails([client.name, property.label])}
        />
        {sources
          .filter(source => !isInTemplateSection(source))
          .map(renderSource)}
        <SectionHeader title={t('newJob.rooms.templates')} />
        {sources.filter(isInTemplateSection).map(renderSource)}
      </ScreenScrollView>
      <ActionPanel>
        <Button
          icon={Camera}
          label={t('jobCard.start.before')}
          onPress={startJob}
        />
      </ActionPanel>
    </>
  );
}
