import { createContext, use } from 'react';

import type { Outbox } from '../../domain/outbox/Outbox';
import type { MediaStore } from '../../domain/ports/MediaStore';
import type { PushChannel } from '../../domain/ports/PushChannel';
import type { Repositories } from '../../domain/repository/Repositories';
import type { DeviceServices } from './deviceServices';

export interface OperatorLinks {
  termsUrl: string;
  privacyUrl: string;
  contactUrl: string;
}

export interface Services extends DeviceServices {
  links: OperatorLinks;
  /** Null until the operator supplies one. */
  mediaStore: MediaStore | null;
  outbox: Outbox;
  /** Null until the operator supplies one. */
  pushChannel: PushChannel | null;
  repositories: Repositories;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
};
