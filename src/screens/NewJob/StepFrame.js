import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StepBar} from '../../components/StepBar';
import {readableColumn, spacing} from '../../theme';

/** The last step is the Camera screen, which replaces New job. */
const STEP_NAMES = ['ClientStep', 'PropertyStep', 'RoomsStep', 'Camera'];

/** @param {Function} [props.onClose] Adds a button that leaves New job. */
export function StepFrame({stepName, onClose, children}) {
  const {t} = useTranslation();
  const stepIndex = STEP_NAMES.indexOf(stepName);
  return (
    <Screen>
      <Header
        title={t('newJob.title')}
        subtitle={t('newJob.step', {
          number: stepIndex + 1,
          total: STEP_NAMES.length,
        })}>
        {onClose && (
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        )}
      </Header>
      <StepBar
        steps={STEP_NAMES.map((_, index) =>
          index <= stepIndex ? 'done' : 'pending',
        )}
        style={styles.stepBar}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepBar: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
