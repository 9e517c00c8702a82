import FileCheck from 'lucide-react-native/icons/file-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useLayout} from '../../components/useLayout';
import {useSendAccess} from '../../hooks/useSendAccess';
import {spacing} from '../../theme';
import {AccessCard} from './AccessCard';
import {ReportPages} from './illustration/ReportPages';

const COMPACT_WINDOW_HEIGHT = 640;

const OFFER_BENEFITS = {
  payOnce: InfinityIcon,
  sentReports: FileCheck,
  privacy: Smartphone,
};
const OWNER_BENEFITS = {
  paidOnce: InfinityIcon,
  newDevice: RotateCcw,
  privacy: Smartphone,
};

/** Shows the illustration in the height that the text leaves, and above it any `notice`. */
export function UnlockSummary({notice}) {
  const {t} = useTranslation();
  const {isWide, height} = useLayout();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const isUnlocked = useSendAccess().access === 'unlocked';
  const benefits = isUnlocked ? OWNER_BENEFITS : OFFER_BENEFITS;
  const scrollViewRef = useRef(null);
  const hasNotice = Boolean(notice);

  useEffect(() => {
    if (hasNotice) {
      scrollViewRef.current.scrollTo({y: 0});
    }
  }, [hasNotice]);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}>
      {notice}
      <ReportPages maxHeight={isWide ? 460 : 300} hasSeal={isUnlocked} />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="textStrong">
        {t(isUnlocked ? 'unlock.unlockedTitle' : 'unlock.title')}
      </AppText>
      <AccessCard />
      <View
        role="list"
        style={[styles.benefits, isCompact && styles.compactBenefits]}>
        {Object.entries(benefits).map(([name, icon]) => (
          <View key={name} role="listitem" style={styles.benefit}>
            <Icon icon={icon} color="accent" size={isCompact ? 20 : 22} />
            <AppText
              variant={isCompact ? 'detail' : 'body'}
              style={styles.benefitText}>
              {t(`unlock.benefits.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', paddingBottom: spacing.lg},
  benefits: {gap: spacing.md, paddingTop: spacing.xs},
  compactBenefits: {gap: spacing.sm, paddingTop: 0},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  benefitText: {flex: 1},
});
