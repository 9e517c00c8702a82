import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';

export function ClientRow({client: {name, email, phone}, onPress}) {
  const {t} = useTranslation();
  const contactDetails = [email, phone].filter(Boolean);
  const lines =
    contactDetails.length > 0
      ? contactDetails
      : [t('clients.noContactDetails')];
  return (
    <ListRow
      testID="client-row"
      title={name}
      leading={<Avatar name={name} />}
      onPress={onPress}
      style={styles.row}>
      {lines.map((line, index) => (
        <AppText
          key={index}
          variant="detail"
          color="textMuted"
          numberOfLines={1}>
          {line}
        </AppText>
      ))}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1},
});
