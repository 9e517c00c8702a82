import Flashlight from 'lucide-react-native/icons/flashlight';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';

import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {StepBar} from '../../components/StepBar';
import {
  getPhotoKindName,
  getPhotoRoomName,
} from '../../domain/photoDescriptions';
import {getOrderedPairs} from '../../domain/photoPairs';
import {colors, radius, spacing} from '../../theme';

function getStep(pair, {slot, currentTarget}) {
  if (pair.id === currentTarget?.pairId) {
    return 'current';
  }
  return pair[`${slot}Uri`] ? 'done' : 'pending';
}

/** Names the room and shows the progress through the job. `target` is null when nothing is left. */
export function CameraHeader({
  job,
  target,
  session,
  isContinuous,
  hasTorch,
  isTorchOn,
  onToggleTorch,
}) {
  const {t} = useTranslation();
  const pairs = getOrderedPairs(job);

  function getSubtitle() {
    if (!isContinuous) {
      return getPhotoKindName(target);
    }
    return t(`camera.progress.${target.slot}`, {
      number: pairs.findIndex(pair => pair.id === target.pairId) + 1,
      total: pairs.length,
    });
  }

  const title = target && getPhotoRoomName(job, target);
  const subtitle = target && getSubtitle();
  useEffect(() => {
    if (title) {
      AccessibilityInfo.announceForAccessibility(`${title}, ${subtitle}`);
    }
  }, [title, subtitle]);

  return (
    <>
      <Header isModal title={title} subtitle={subtitle} onBack={session.close}>
        {hasTorch && (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={Flashlight}
            label={t('camera.torch')}
            color={isTorchOn ? 'onAccent' : 'text'}
            onPress={onToggleTorch}
            style={isTorchOn && styles.activeTorch}
          />
        )}
      </Header>
      {isContinuous && target && (
        <StepBar
          steps={pairs.map(pair =>
            getStep(pair, {
              slot: target.slot,
              currentTarget: session.currentTarget,
            }),
          )}
          style={styles.steps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  activeTorch: {borderRadius: radius.full, backgroundColor: colors.warning},
});
