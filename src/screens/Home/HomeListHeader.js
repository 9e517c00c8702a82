import {useNavigation} from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {useLayout} from '../../components/useLayout';
import {spacing} from '../../theme';
import {BackupReminder} from './BackupReminder';

const SHORTCUTS = [
  {routeName: 'Clients', labelKey: 'home.clients', icon: Users},
  {routeName: 'Templates', labelKey: 'home.templates', icon: LayoutList},
  {routeName: 'ReportHistory', labelKey: 'home.reports', icon: FileCheck},
];

/** What scrolls above the jobs: the shortcuts, then any notice. */
export function HomeListHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow, hasLargeText} = useLayout();
  // In a narrow window, three shortcuts fit one line only with the icon above the label.
  const isIconInline = !isNarrow || hasLargeText;
  return (
    <View style={styles.header}>
      <ButtonRow>
        {SHORTCUTS.map(({routeName, labelKey, icon}) => (
          <Card
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.shortcut, isIconInline && styles.inlineShortcut]}>
            <Icon icon={icon} color="accent" size={18} />
            <AppText variant="label">{t(labelKey)}</AppText>
          </Card>
        ))}
      </ButtonRow>
      <BackupReminder />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingBottom: spacing.xs},
  shortcut: {
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    padding: spacing.sm,
  },
  inlineShortcut: {flexDirection: 'row'},
});
