export const messageCheckTab = <></>;

export const messageCheckScreens = <></>;
