export const householdScreens = <></>;
