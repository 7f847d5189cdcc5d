export const profilesScreens = <></>;
