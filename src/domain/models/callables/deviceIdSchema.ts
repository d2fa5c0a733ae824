import { z } from 'zod';

/** The value of `DeviceInfo.getDeviceId()`. It keys a guest's rate limits. */
export const deviceIdSchema = z.string().min(1).max(64);
