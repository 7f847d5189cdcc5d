export const watchScreens = <></>;
