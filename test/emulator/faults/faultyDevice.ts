import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { DomainError } from '../../../src/domain/models/errors';
import { buildPhotoId } from '../../../src/domain/models/ids';
import { listLocalPhotoIds } from '../../../src/domain/outbox/pendingPhotos';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  createFakeMediaStore,
  createFakePhotoFiles,
} from '../../support/photos/photoFakes';
import { createAppProcess } from './appProcess';

/** An outage outlasts the automatic retries. It ends when the member retries. */
const FAILED_UPLOAD_COUNTS = { uploadFailure: 1, uploadOutage: Infinity };

/** A phone whose storage and photo files outlive each app process. It injects each fault of `faultPlan` once. */
export const createFaultyDevice = ({ userId, faultPlan, getOperationKey }) => {
  const storage = createMemoryStorage();
  const photoFiles = createFakePhotoFiles();
  const mediaStore = createFakeMediaStore();
  const crashReporter = { reportError: jest.fn() };
  const pendingFaults = new Map(faultPlan);
  const failingUploads = new Map();
  const injectedFaults = [];
  let appProcess;

  const getLastPhotoId = operation =>
    buildPhotoId(userId, listLocalPhotoIds(operation).at(-1));

  const consumeFault = (operation, fault) => {
    const operationKey = getOperationKey(operation);
    if (pendingFaults.get(operationKey) !== fault) {
      return false;
    }
    pendingFaults.delete(operationKey);
    injectedFaults.push([operationKey, fault]);
    return true;
  };

  const putWithFaults = async (listingId, file) => {
    const upload = failingUploads.get(file.photoId);
    if (upload?.remainingCount > 0) {
      upload.remainingCount -= 1;
      consumeFault(upload.operation, upload.fault);
      throw new Error(`Injected failure of upload ${file.photoId}`);
    }
    return mediaStore.put(listingId, file);
  };

  const interceptSend = async (operation, send) => {
    const sending = send();
    if (consumeFault(operation, 'droppedConnection')) {
      await Promise.allSettled([sending, appProcess.dropConnection()]);
    }
    if (consumeFault(operation, 'restartDuringSend')) {
      waitForNextTask().then(restartApp);
    }
    await sending;
    if (consumeFault(operation, 'lostAcknowledgement')) {
      throw new DomainError('offline', 'Injected loss of an acknowledgement');
    }
    if (consumeFault(operation, 'restartBeforeAcknowledgement')) {
      restartApp();
    }
  };

  /** Removes the photo files of a delivered entry, as the app does. */
  const handleSettled = ({ operation }) => {
    listLocalPhotoIds(operation).forEach(photoFiles.remove);
    if (consumeFault(operation, 'restartAfterPhotoCleanup')) {
      restartApp();
    }
  };

  const startApp = () => {
    appProcess = createAppProcess({
      userId,
      storage,
      photoFiles,
      mediaStore: { ...mediaStore, put: putWithFaults },
      crashReporter,
      interceptSend,
    });
    appProcess.outbox.onSettled(handleSettled);
  };

  const restartApp = () => {
    appProcess.kill();
    startApp();
  };

  const preparePhotos = async operation => {
    for (const localId of listLocalPhotoIds(operation)) {
      await photoFiles.write(localId, Buffer.from(localId));
    }
    const fault = faultPlan.get(getOperationKey(operation));
    if (fault in FAILED_UPLOAD_COUNTS) {
      failingUploads.set(getLastPhotoId(operation), {
        operation,
        fault,
        remainingCount: FAILED_UPLOAD_COUNTS[fault],
      });
    }
  };

  /** The member submits again only if a restart came before the input was cleared. */
  const enqueueOperation = async operation => {
    const { outbox, started, killed } = appProcess;
    const isSaved = await Promise.race([
      started.then(() => outbox.enqueue(userId, operation)).then(() => true),
      killed.then(() => false),
    ]);
    return isSaved || enqueueOperation(operation);
  };

  startApp();
  return {
    mediaStore,
    crashReporter,
    injectedFaults,
    submitOperation: async operation => {
      await preparePhotos(operation);
      await enqueueOperation(operation);
    },
    retryFailedUploads: () => {
      const { outbox } = appProcess;
      for (const { id, operation, failure } of outbox.getEntries()) {
        if (failure?.code === 'uploadFailed') {
          failingUploads.delete(getLastPhotoId(operation));
          outbox.retry(id);
        }
      }
    },
    listEntries: async () => {
      const { outbox, started } = appProcess;
      await started;
      return outbox.getEntries();
    },
    stopApp: () => appProcess.kill(),
  };
};
