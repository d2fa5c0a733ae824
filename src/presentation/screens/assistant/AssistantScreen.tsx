export const AssistantScreen = (): null => null;
