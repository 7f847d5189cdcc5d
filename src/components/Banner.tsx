import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColors, type Tone } from '../theme/themes';
import { radius, sizes, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useScrollIntoView } from './useScrollIntoView';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  /** A `danger` banner is announced when it appears. */
  tone?: Tone;
  /** Large text takes its space. */
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Pick<TextLinkProps, 'label' | 'onPress' | 'arrow'>;
  /** Adds a close button. */
  onDismiss?: () => void;
  /** Scrolls to the banner when it appears, for the failure of a button that may be far from it. */
  scrollsIntoView?: boolean;
}

export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  onDismiss,
  scrollsIntoView,
}: BannerProps) {
  const { t } = useTranslation('common');
  const { tint } = getToneColors(useTheme(), tone);
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(...(isAlert ? [title, message] : []));
  const { viewRef, scrollIntoView } = useScrollIntoView();
  useEffect(() => {
    if (scrollsIntoView) {
      scrollIntoView();
    }
  }, [scrollsIntoView, scrollIntoView]);
  return (
    <View ref={viewRef} style={[styles.banner, { backgroundColor: tint }]}>
      {!isLargeText && <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />}
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
          {title ? (
            <Text variant="rowTitle" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text style={styles.message}>{message}</Text> : null}
        </View>
        {action && (
          <View style={styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label={t('dismiss')} onPress={() => onDismiss()} style={styles.dismiss}>
          <Icon name="close" size={20} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm + 2,
    padding: spacing.md + 2,
    borderRadius: radius.card,
  },
  dismiss: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  text: { gap: 2 },
  message: { fontSize: 15, lineHeight: 22 },
  action: { alignItems: 'flex-start', marginBottom: -spacing.md },
});
