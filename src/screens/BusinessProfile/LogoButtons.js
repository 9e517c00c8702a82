import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {spacing} from '../../theme';
import {getUserMessage} from '../../utils/UserError';

/** @param props.logo The result of `useLogoDraft`. */
export function LogoButtons({logo}) {
  const {t} = useTranslation();
  const hasLogo = Boolean(logo.displayUri);
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          isCompact
          icon={ImagePlus}
          label={t(`businessProfile.logo.${hasLogo ? 'replace' : 'add'}`)}
          isLoading={logo.isLoading}
          onPress={logo.pickLogo}
          style={styles.pickButton}
        />
        {hasLogo && (
          <IconButton
            isFilled
            icon={Trash}
            color="dangerText"
            label={t('businessProfile.logo.remove')}
            onPress={logo.removeLogo}
          />
        )}
      </View>
      {logo.error && (
        <Banner tone="danger" message={getUserMessage(logo.error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  pickButton: {flex: 1},
});
