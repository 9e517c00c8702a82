import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {radius, reportColors, spacing} from '../../theme';
import {LogoPreview} from './LogoPreview';

const CONTACT_FIELD_NAMES = ['phone', 'email', 'website'];

/** A picture of paper, so its text ignores the system's text size. */
function PaperText({color, style, ...textProps}) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[{color: reportColors[color]}, style]}
      {...textProps}
    />
  );
}

/** The top of a report's cover, with the fields of `profile` as they are typed. */
export function ReportHeaderPreview({profile, logoDisplayUri}) {
  const {t} = useTranslation();
  const companyName = profile.companyName.trim();
  const contactLines = CONTACT_FIELD_NAMES.map(name =>
    profile[name].trim(),
  ).filter(Boolean);

  return (
    <View style={styles.container}>
      <View aria-hidden testID="report-header-preview" style={styles.paper}>
        <View style={styles.letterhead}>
          {logoDisplayUri && <LogoPreview uri={logoDisplayUri} />}
          <PaperText
            variant="label"
            color={companyName ? 'text' : 'muted'}
            numberOfLines={2}
            style={styles.companyName}>
            {companyName || t('businessProfile.preview.companyName')}
          </PaperText>
          <View style={styles.contacts}>
            {contactLines.map((line, index) => (
              <PaperText
                key={index}
                color="muted"
                align="right"
                style={styles.smallPrint}>
                {line}
              </PaperText>
            ))}
          </View>
        </View>
        <View style={styles.body}>
          <PaperText
            variant="captionStrong"
            color="accent"
            style={[styles.smallPrint, styles.eyebrow]}>
            {t('businessProfile.preview.eyebrow')}
          </PaperText>
          <View style={[styles.placeholderLine, styles.titleLine]} />
          <View style={styles.placeholderLine} />
        </View>
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {t('businessProfile.preview.caption')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  paper: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: reportColors.paper,
  },
  letterhead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 44,
  },
  companyName: {flex: 1, minWidth: 0},
  contacts: {maxWidth: '42%'},
  smallPrint: {fontSize: 10, lineHeight: 14},
  body: {gap: 6},
  eyebrow: {textTransform: 'uppercase', letterSpacing: 1},
  placeholderLine: {
    width: '80%',
    height: 6,
    borderRadius: radius.full,
    backgroundColor: reportColors.rule,
  },
  titleLine: {width: '55%', height: 12},
});
