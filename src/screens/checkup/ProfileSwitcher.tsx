import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { isOwnProfile } from '../../features/profiles/profiles';
import { useProfile, useProfiles } from '../../features/profiles/useProfiles';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { getProfileLabel } from '../profiles/getProfileLabel';
import { useProfileActions } from '../profiles/useProfileActions';

/** Returns `requestedId`, or the phone owner's id if there is no such profile. */
export function useSelectedProfileId(requestedId: string | undefined): string {
  return useProfile(requestedId)?.id ?? OWN_PROFILE_ID;
}

/** Returns the name of a managed profile, or undefined for the phone owner. */
export function useManagedName(profileId: string): string | undefined {
  const profile = useProfile(profileId);
  return profileId === OWN_PROFILE_ID ? undefined : profile?.displayName;
}

interface ProfileSwitcherProps {
  profileId: string;
  onChange: (profileId: string) => void;
  /** False leaves only the avatar, beside a long screen title. */
  hasName?: boolean;
}

/** A header button that names the selected profile and opens the list of profiles. */
export function ProfileSwitcher({ profileId, onChange, hasName = true }: ProfileSwitcherProps) {
  const { t } = useTranslation('checkup', { keyPrefix: 'switcher' });
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const profiles = useProfiles();
  const { addProfile } = useProfileActions();
  const name = useProfile(profileId)?.displayName ?? t('you');
  const options = [
    ...(profiles.some(isOwnProfile) ? [] : [{ value: OWN_PROFILE_ID, label: t('you') }]),
    ...profiles.map((profile) => ({ value: profile.id, label: getProfileLabel(profile) })),
  ];

  function selectProfile(selectedId: string): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  function openProfileForm(): void {
    setIsOpen(false);
    addProfile();
  }

  return (
    <>
      <Touchable
        aria-label={t('buttonLabel', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Avatar name={name} size={32} />
        {hasName && !isLargeText && (
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        )}
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      <Sheet title={t('title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioList
          label={t('title')}
          isLabelHidden
          options={options}
          value={profileId}
          onChange={selectProfile}
        />
        <Button
          variant="tinted"
          icon="person-add-outline"
          label={t('add')}
          onPress={openProfileForm}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '42%',
    paddingLeft: spacing.xs + 1,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  name: { flexShrink: 1 },
}));
