import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FirebaseClients } from './data/firebase/initializeFirebase';
import { createOutbox } from './data/outbox/createOutbox';
import { createSenders } from './data/outbox/createSenders';
import { createRepositories } from './data/repository/createRepositories';
import type { DeviceServices } from './presentation/context/deviceServices';
import type { Services } from './presentation/context/ServicesContext';

interface ServiceOptions extends Pick<
  Services,
  'links' | 'mediaStore' | 'pushChannel'
> {
  firebase: FirebaseClients;
  device: DeviceServices;
}

export const createServices = ({
  firebase,
  device,
  links,
  mediaStore,
  pushChannel,
}: ServiceOptions): Services => ({
  ...device,
  links,
  mediaStore,
  pushChannel,
  repositories: createRepositories(firebase),
  outbox: createOutbox({
    storage: AsyncStorage,
    crashReporter: device.crashReporter,
    senders: createSenders({
      db: firebase.db,
      mediaStore,
      photoFiles: device.photoFiles,
    }),
  }),
});
