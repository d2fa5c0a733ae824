export const notifications = {
  sk: {
    channelName: 'Správy',
    toggle: 'Upozornenia na správy',
    permissionBlocked: 'Najprv ich povoľte v nastaveniach telefónu.',
  },
  en: {
    channelName: 'Messages',
    toggle: 'Message notifications',
    permissionBlocked: "Allow them in your phone's settings first.",
  },
};
