export const firmCheckScreens = <></>;
