export const checkupTab = <></>;

export const checkupScreens = <></>;
