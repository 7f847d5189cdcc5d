export const breachesScreens = <></>;
