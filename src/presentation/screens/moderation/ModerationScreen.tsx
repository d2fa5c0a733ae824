export const ModerationScreen = (): null => null;
