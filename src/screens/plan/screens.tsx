export const planScreens = <></>;
