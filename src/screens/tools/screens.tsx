export const toolsTab = <></>;

export const toolsScreens = <></>;
