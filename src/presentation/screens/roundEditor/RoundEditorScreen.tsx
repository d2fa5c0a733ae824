export const RoundEditorScreen = (): null => null;
