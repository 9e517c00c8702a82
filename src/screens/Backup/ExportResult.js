import FileArchive from 'lucide-react-native/icons/file-archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {ActionPanel} from '../../components/ActionPanel';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {formatByteCount} from '../../utils/formatByteCount';
import {describeCounts} from './describeCounts';
import {describeOmissions} from './describeOmissions';

/** @param props.backup A result of `exportBackup`. */
export function ExportResult({backup, onDone}) {
  const {t} = useTranslation();
  const {fileName, counts, size} = backup;
  const omissions = describeOmissions(backup);
  return (
    <>
      <ScreenScrollView>
        {omissions !== '' && <Banner message={omissions} />}
        <EmptyState
          icon={ShieldCheck}
          title={t('backup.exported.title')}
          message={t('backup.exported.message')}>
          <ListRow
            icon={FileArchive}
            title={t('backup.exported.contents', {
              ...describeCounts(counts),
              size: formatByteCount(size),
            })}
            subtitle={fileName}
          />
        </EmptyState>
      </ScreenScrollView>
      <ActionPanel>
        <Button label={t('common.done')} onPress={onDone} />
      </ActionPanel>
    </>
  );
}
