import {colors, radius, spacing} from '../../theme';

/** The style of a translucent control at the bottom of the viewfinder. */
export const viewfinderPill = {
  position: 'absolute',
  bottom: spacing.md,
  alignSelf: 'center',
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  maxWidth: '92%',
  paddingLeft: spacing.lg,
  paddingRight: spacing.lg,
  borderRadius: radius.full,
  borderWidth: 1,
  borderColor: colors.photoBorder,
  backgroundColor: colors.photoOverlay,
};
