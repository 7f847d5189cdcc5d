export const scamHelpTab = <></>;

export const scamHelpScreens = <></>;
