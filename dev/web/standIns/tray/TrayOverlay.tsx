export const TrayOverlay = (): null => null;
