export const PostingScreen = (): null => null;
