export interface DeviceRepository {}
